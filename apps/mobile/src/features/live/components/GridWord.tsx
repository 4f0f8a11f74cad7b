import type { Phase } from '@smart-meter/core/meter';
import { gridDirection } from '@smart-meter/core/power/figures';
import { i18n } from '@/lib/i18n';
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
      {i18n.t(`live:direction.${gridDirection(sign ?? 0)}`)}
    </AppText>
  );
}
