import type { Phase } from '@smart-meter/core/meter';
import type { MeterFigures } from '@smart-meter/core/power/figures';
import { StyleSheet } from 'react-native';
import { quickText } from '@/lib/quickText';
import { AppText, type AppTextProps } from '@/shared/components/AppText';
import type { MeterLive } from '@/stores/liveStore';
import { useFigure } from '../hooks/useFigure';
import { useIsLive } from '../hooks/useLive';
import { paintOf, type Quantity } from '../powerColors';
import { kwDigits } from '../powerText';
import { figuresIn } from '../shownFigures';
import { LiveText } from './LiveLeaves';

const wattsIn = (figures: MeterFigures, quantity: Quantity, phase?: Phase) =>
  phase ? figures.phases.find((row) => row.phase === phase)?.[quantity] : figures[quantity];

interface Props extends AppTextProps {
  meterId: string;
  quantity: Quantity;
  /** The meter's total without one. */
  phase?: Phase;
  withUnit?: boolean;
}

/** One power in kW, in the colour of its direction. */
export function LivePower({ meterId, quantity, phase, withUnit, style, ...text }: Props) {
  const sign = useFigure(meterId, (figures) => {
    const watts = wattsIn(figures, quantity, phase);
    return typeof watts === 'number' ? Math.sign(watts) : null;
  });
  const { text: color } = paintOf(quantity, sign, useIsLive(meterId));
  const digits = ({ frame }: MeterLive) =>
    kwDigits((frame && wattsIn(figuresIn(frame), quantity, phase)) ?? null, quantity === 'gridW');
  return (
    <AppText numberOfLines={1} color={color} style={[styles.digits, style]} {...text}>
      <LiveText meterId={meterId} read={digits} />
      {withUnit && sign !== null && `\u00a0${quickText('live:unit')}`}
    </AppText>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
