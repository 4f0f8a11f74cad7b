import type { Phase } from '@smart-meter/core/meter';
import { gridDirection } from '@smart-meter/core/power/figures';
import { quickText } from '@/lib/quickText';
import { AppText, type AppTextProps } from '@/shared/components/AppText';
import { useSign } from '../hooks/useFigure';
import { useIsLive } from '../hooks/useLive';
import { paintOf } from '../powerColors';

interface Props extends AppTextProps {
  meterId: string;
  phase?: Phase;
}

/** "import" or "export", so that neither the sign nor the colour has to say it alone. */
export function GridWord({ meterId, phase, ...text }: Props) {
  const sign = useSign(meterId, 'gridW', phase);
  const { text: color } = paintOf('gridW', sign, useIsLive(meterId));
  return (
    <AppText variant="caption" color={color} {...text}>
      {quickText(`live:direction.${gridDirection(sign ?? 0)}`)}
    </AppText>
  );
}
