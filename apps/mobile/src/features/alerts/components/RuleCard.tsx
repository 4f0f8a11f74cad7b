import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AlertRule } from '@smart-meter/core/api/alerts';
import { space } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { RowIcon } from '@/shared/components/RowIcon';
import { Toggle } from '@/shared/components/Toggle';
import { Touchable } from '@/shared/components/Touchable';
import { describeRule, KIND_TILES } from '../wording';

interface Props {
  rule: AlertRule;
  meterName: string;
  onEdit: () => void;
  onToggle: (enabled: boolean) => void;
}

export function RuleCard({ rule, meterName, onEdit, onToggle }: Props) {
  const { t } = useTranslation('alerts');
  const title = describeRule(rule);
  return (
    <Card style={styles.row}>
      <Touchable onPress={onEdit} style={[styles.row, styles.fill]}>
        <RowIcon {...KIND_TILES[rule.kind]} />
        <View style={styles.fill}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="caption" color="muted">
            {meterName}
          </AppText>
        </View>
      </Touchable>
      <Toggle
        label={t('rules.toggle', { rule: title, meter: meterName })}
        value={rule.enabled}
        onChange={onToggle}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
});
