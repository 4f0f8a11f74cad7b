import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import type { Start } from '../saving';
import { ChoiceRow } from '@/shared/components/ChoiceRow';

interface Props {
  value: Start['when'];
  entryCount: number;
  onChange: (when: Start['when']) => void;
}

export function StartChoice({ value, entryCount, onChange }: Props) {
  const { t } = useTranslation('tariffs');
  return (
    <View role="radiogroup" aria-label={t('saving.titles.change')} style={styles.choices}>
      {(['today', 'date', 'start'] as const).map((when) => (
        <ChoiceRow
          key={when}
          title={t(`saving.${when}`)}
          detail={t(`saving.${when}Detail`, { count: entryCount })}
          selected={when === value}
          onPress={() => onChange(when)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.sm } });
