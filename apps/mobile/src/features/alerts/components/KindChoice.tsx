import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AlertKind } from '@smart-meter/core/api/alerts';
import { space } from '@/lib/theme';
import { Chip } from '@/shared/components/Chip';
import { FieldFrame } from '@/shared/components/FieldFrame';

interface Props {
  kinds: readonly AlertKind[];
  value: AlertKind;
  onChange: (kind: AlertKind) => void;
}

export function KindChoice({ kinds, value, onChange }: Props) {
  const { t } = useTranslation('alerts');
  return (
    <FieldFrame label={t('form.kind')} hint={t(`kinds.${value}.detail`)}>
      <View role="radiogroup" aria-label={t('form.kind')} style={styles.chips}>
        {kinds.map((kind) => (
          <Chip
            key={kind}
            role="radio"
            label={t(`kinds.${kind}.name`)}
            selected={kind === value}
            onPress={() => onChange(kind)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
