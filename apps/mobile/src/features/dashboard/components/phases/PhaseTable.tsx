import type { Meter } from '@smart-meter/core/api/meters';
import { phasesOf, type Phase } from '@smart-meter/core/meter';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space, themedStyles } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { useRoom } from '@/shared/hooks/useRoom';
import { quantitiesOf, quantityName } from '../../quantities';
import { PhaseCells } from './PhaseCells';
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
  const styles = useStyles();
  const { isTight, isStacked } = useRoom();
  const phases = phasesOf(meter.kind);
  const tail = onOpen && !isTight && <View style={phaseColumns.tail} />;
  return (
    <Card
      testID="phase-table"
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
            <View style={phaseColumns.cells}>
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
        {/* Stacked, the totals would only repeat the tiles. */}
        {phases.length > 1 && !isStacked && (
          <View aria-hidden style={[phaseColumns.row, styles.total]}>
            <AppText
              variant="label"
              color="muted"
              maxFontSizeMultiplier={1}
              style={phaseColumns.lead}
            >
              {t('phases.total')}
            </AppText>
            <PhaseCells meter={meter} />
            {tail}
          </View>
        )}
      </View>
      <PhaseNote meter={meter} />
      {children}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  name: { alignSelf: 'flex-end' },
  total: {
    marginTop: space.xs,
    marginBottom: space.md,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));
