import type { Meter } from '@smart-meter/core/api/meters';
import type { Phase } from '@smart-meter/core/meter';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { useRoom } from '@/shared/hooks/useRoom';
import { quantitiesOf, quantityName } from '../../quantities';
import { columnOf, phaseColumns } from './phaseColumns';
import { PhaseNote } from './PhaseNote';
import { PhaseRow } from './PhaseRow';

interface Props {
  meter: Meter;
  onOpen?: (phase: Phase) => void;
  children?: ReactNode;
}

export function PhaseTable({ meter, onOpen, children }: Props) {
  const { t } = useTranslation(['dashboard', 'live']);
  const { isTight, isStacked } = useRoom();
  const phases = meter.phasesInUse;
  const tail = onOpen && !isTight && <View style={phaseColumns.tail} />;
  return (
    <Card
      testID="phase-table"
      style={styles.card}
      title={t('phases.title', { count: phases.length })}
      action={
        <AppText variant="caption" color="muted">
          {t('live:unit')}
        </AppText>
      }
    >
      <View>
        {!isStacked && (
          <View aria-hidden style={phaseColumns.row}>
            <View style={phaseColumns.lead} />
            <View style={[phaseColumns.cells, styles.names]}>
              {quantitiesOf(meter).map((quantity) => (
                <AppText
                  key={quantity}
                  variant="label"
                  color="muted"
                  style={[columnOf(meter.kind, quantity), styles.name]}
                >
                  {quantityName(meter, quantity)}
                </AppText>
              ))}
            </View>
            {tail}
          </View>
        )}
        {phases.map((phase) => (
          <PhaseRow key={phase} meter={meter} phase={phase} onOpen={onOpen} />
        ))}
      </View>
      <PhaseNote meter={meter} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  names: { flex: 1 },
  name: { alignSelf: 'flex-end' },
});
