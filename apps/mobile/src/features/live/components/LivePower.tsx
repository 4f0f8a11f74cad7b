import type { Phase } from '@smart-meter/core/meter';
import { StyleSheet } from 'react-native';
import { AppText, type AppTextProps } from '@/shared/components/AppText';
import { useFigure } from '../hooks/useFigure';
import { useIsLive } from '../hooks/useLive';
import { paintOf, type Quantity } from '../powerColors';
import { kwDigits, kwText } from '../powerText';

export interface PowerSource {
  meterId: string;
  quantity: Quantity;
  /** The meter's total without one. */
  phase?: Phase;
}

export const useShownWatts = ({ meterId, quantity, phase }: PowerSource) =>
  useFigure(meterId, (figures) =>
    phase ? figures.phases.find((row) => row.phase === phase)?.[quantity] : figures[quantity],
  );

interface Props extends PowerSource, AppTextProps {
  withUnit?: boolean;
}

/** One power in kW: all that a frame re-renders, and only when its digits change. */
export function LivePower({ meterId, quantity, phase, withUnit, style, ...text }: Props) {
  const watts = useShownWatts({ meterId, quantity, phase });
  const { text: color } = paintOf(quantity, watts, useIsLive(meterId));
  return (
    <AppText numberOfLines={1} color={color} style={[styles.digits, style]} {...text}>
      {(withUnit ? kwText : kwDigits)(watts, quantity === 'gridW')}
    </AppText>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
