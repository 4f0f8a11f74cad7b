import type { Phase } from '@smart-meter/core/meter';
import type { MeterFigures } from '@smart-meter/core/power/figures';
import { StyleSheet } from 'react-native';
import { AppText, type AppTextProps } from '@/shared/components/AppText';
import { frameText } from '../frameText';
import { useFigure } from '../hooks/useFigure';
import { useIsLive } from '../hooks/useLive';
import { paintOf, type Quantity } from '../powerColors';
import { kwDigits } from '../powerText';

interface Source {
  meterId: string;
  quantity: Quantity;
  /** The meter's total without one. */
  phase?: Phase;
}

const wattsIn = (figures: MeterFigures, quantity: Quantity, phase?: Phase) =>
  phase ? figures.phases.find((row) => row.phase === phase)?.[quantity] : figures[quantity];

interface Props extends Source, AppTextProps {
  withUnit?: boolean;
}

/** One power in kW, in the colour of its direction. */
export function LivePower({ meterId, quantity, phase, withUnit, style, ...text }: Props) {
  const sign = useFigure(meterId, (figures) => {
    const watts = wattsIn(figures, quantity, phase);
    return typeof watts === 'number' ? Math.sign(watts) : null;
  });
  const { text: color } = paintOf(quantity, sign, useIsLive(meterId));
  return (
    <AppText numberOfLines={1} color={color} style={[styles.digits, style]} {...text}>
      <Digits meterId={meterId} quantity={quantity} phase={phase} />
      {withUnit && sign !== null && `\u00a0${frameText('live:unit')}`}
    </AppText>
  );
}

/** A bare string, so that a frame does not pay for the styles of the text around it. */
function Digits({ meterId, quantity, phase }: Source) {
  const watts = useFigure(meterId, (figures) => wattsIn(figures, quantity, phase));
  return kwDigits(watts, quantity === 'gridW');
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
