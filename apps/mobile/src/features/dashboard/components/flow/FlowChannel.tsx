import { useIsFocused } from '@react-navigation/native';
import type { Flows } from '@smart-meter/core/power/flows';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { useIsLive } from '@/features/live/hooks/useLive';
import { useColors } from '@/lib/theme';
import { usePace } from '../../hooks/usePace';
import { FlowDots } from './FlowDots';
import { arrowHead, pathThrough, type Point } from './flowLayout';

const CHANNEL_WIDTH = 18;
const PAINTS = { solarToHome: 'solar', solarToGrid: 'export', gridToHome: 'import' } as const;

interface Props {
  meterId: string;
  channel: keyof Flows;
  route: readonly Point[];
}

export function FlowChannel({ meterId, channel, route: forwards }: Props) {
  const colors = useColors();
  const pace = usePace(meterId, channel);
  const isLive = useIsLive(meterId);
  const isFocused = useIsFocused();
  const moves = !useReducedMotion() && isLive && isFocused;

  const route = pace < 0 ? [...forwards].reverse() : forwards;
  const name = pace < 0 ? 'export' : PAINTS[channel];
  const paint = colors[isLive ? name : 'outline'];
  const bed = colors[isLive && pace !== 0 ? (`${name}Tint` as const) : 'well'];
  const path = pathThrough(route);
  return (
    <View aria-hidden testID={`flow-${channel}`} style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Path
          d={path}
          fill="none"
          stroke={bed}
          strokeWidth={CHANNEL_WIDTH}
          strokeLinejoin="round"
        />
        {pace !== 0 && (
          <G
            fill="none"
            stroke={paint}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Path d={path} opacity={0.35} />
            <Path d={pathThrough(arrowHead(route))} />
          </G>
        )}
      </Svg>
      {moves && <FlowDots route={route} pace={Math.abs(pace)} paint={paint} />}
    </View>
  );
}
