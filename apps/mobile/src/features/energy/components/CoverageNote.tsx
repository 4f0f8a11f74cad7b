import type { Coverage } from '@smart-meter/core/api/energy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { dateText } from '../dates';

interface Props {
  coverage: Coverage;
  /** With both, a period that began before the history says so. */
  from?: string;
  firstDate?: string | null;
}

/** Says so when totals rest on estimated or missing readings. */
export function CoverageNote({ coverage, from, firstDate }: Props) {
  const { t } = useTranslation('energy');
  if (coverage !== 'partial' && coverage !== 'estimated') return null;
  const beganEarlier = coverage === 'partial' && from && firstDate && from <= firstDate;
  return (
    <View testID="coverage-note" style={styles.note}>
      <Icon name="information-circle-outline" size={18} color="warningText" />
      <AppText variant="caption" color="warningText" style={styles.text}>
        {beganEarlier
          ? t('coverageNotes.beganEarlier', { date: dateText(firstDate) })
          : t(`coverageNotes.${coverage}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ note: { flexDirection: 'row', gap: 6 }, text: { flex: 1 } });
