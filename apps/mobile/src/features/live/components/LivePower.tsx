import type { Phase } from '@smart-meter/core/meter';
import { StyleSheet } from 'react-native';
import { i18n } from '@/lib/i18n';
import { AppText, type AppTextProps } from '@/shared/components/AppText';
import { useSign } from '../hooks/useFigure';
import { useIsLive } from '../hooks/useLive';
import { paintOf, type Quantity } from '../powerColors';
import { kwDigits } from '../powerText';
import { wattsIn } from '../shownFigures';
import { LiveText } from './LiveText';

interface Props extends AppTextProps {
  meterId: string;
  quantity: Quantity;
  /** The meter's total without one. */
  phase?: Phase;
  withUnit?: boolean;
}

/** One power in kW, in the colour of its direction. */
export function LivePower({ meterId, quantity, phase, withUnit, style, ...text }: Props) {
  const sign = useSign(meterId, quantity, phase);
  const { text: color } = paintOf(quantity, sign, useIsLive(meterId));
  return (
    <AppText numberOfLines={1} color={color} style={[styles.digits, style]} {...text}>
      <LiveText
        meterId={meterId}
        read={({ frame }) => wattsIn(frame, quantity, phase)}
        format={(watts) => kwDigits(watts, quantity === 'gridW')}
      />
      {withUnit && sign !== null && `\u00a0${i18n.t('live:unit')}`}
    </AppText>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
