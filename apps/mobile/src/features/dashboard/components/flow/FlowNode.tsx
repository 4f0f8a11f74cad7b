import { View } from 'react-native';
import { LivePower } from '@/features/live/components/LivePower';
import { useFigure } from '@/features/live/hooks/useFigure';
import { useIsLive } from '@/features/live/hooks/useLive';
import { paintOf, type Quantity } from '@/features/live/powerColors';
import { themedStyles, useColors } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Icon, type IconName } from '@/shared/components/Icon';
import { NODE, type Point } from './flowLayout';

const ICONS: Record<Quantity, IconName> = { solarW: 'sunny', gridW: 'flash', loadW: 'home' };
/** The diagram keeps its shape. The tiles below repeat its figures at any text size. */
const FONT_SCALE = 1.1;

interface Props {
  meterId: string;
  quantity: Quantity;
  name: string;
  at: Point;
}

export function FlowNode({ meterId, quantity, name, at }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const sign = useFigure(meterId, (figures) => Math.sign(figures[quantity] ?? 1));
  const { mark } = paintOf(quantity, sign, useIsLive(meterId));
  const rests = !sign;
  const place = { left: at.x - NODE.width / 2, top: at.y - NODE.height / 2 };
  return (
    <View style={[styles.node, place, { borderColor: colors[rests ? 'line' : mark] }]}>
      <Icon name={ICONS[quantity]} size={22} color={rests ? 'outline' : mark} />
      <LivePower
        withUnit
        variant="label"
        meterId={meterId}
        quantity={quantity}
        maxFontSizeMultiplier={FONT_SCALE}
        style={styles.value}
      />
      <AppText color="muted" maxFontSizeMultiplier={FONT_SCALE} style={styles.name}>
        {name}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  node: {
    ...NODE,
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 22,
    backgroundColor: colors.card,
  },
  value: { marginTop: 2, fontSize: 14, fontWeight: '800', letterSpacing: -0.3 },
  name: { fontSize: 12, lineHeight: 15, fontWeight: '600' },
}));
