import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
// The package's index would bring every other kind of chart into the bundle.
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import { numberText } from '@/lib/figures';
import { useColors, type ColorName } from '@/lib/theme';
import { ChartFrame, type ChartFrameProps, type Plot } from './ChartFrame';
import { fillOf, lookOf, type Qualified } from './looks';

const MAX_BAR_WIDTH = 28;
/** A measured zero still shows, which tells it from a gap. */
const MIN_BAR_HEIGHT = 2;

/** The library's own press target would be a stop without a name for a keyboard. */
const unfocusable = Platform.select<object>({ web: { inert: true } });

/** Given no array, the library makes one in an effect, and so draws every bar twice. */
const NO_FOCUS = [-1];
/** The frame draws the labels. Without this, the library adds an empty text to each bar. */
const noLabel = () => null;

export interface EnergyBar extends Qualified {
  energyWh: number;
  color: ColorName;
  /** Stacks the bar: this much of its energy, at its foot, has another colour. */
  base?: { energyWh: number; color: ColorName };
}

interface Props extends Pick<
  ChartFrameProps,
  'label' | 'ticks' | 'describe' | 'onOpen' | 'spans' | 'height' | 'testID'
> {
  /** The bars that stand side by side in each slot. */
  groups: readonly (readonly EnergyBar[])[];
}

/** Bars in kWh, each in the look of its data. */
export function EnergyBars({ groups, ...frame }: Props) {
  const highestWh = Math.max(0, ...groups.flat().map(({ energyWh }) => energyWh));

  return (
    <ChartFrame
      {...frame}
      slots={groups.length}
      max={highestWh / 1000}
      formatValue={(kWh) => numberText(kWh)}
    >
      {({ width, height, ceiling }) => (
        <Bars groups={groups} width={width} height={height} ceiling={ceiling} />
      )}
    </ChartFrame>
  );
}

type BarsProps = Pick<Props, 'groups'> & Pick<Plot, 'width' | 'height' | 'ceiling'>;

/** Apart from the frame, whose shading and tooltip can change while the bars stay. */
function Bars({ groups, width, height, ceiling }: BarsProps) {
  const slotWidth = width / groups.length;
  const perGroup = groups[0]?.length ?? 1;
  const barWidth = Math.min((slotWidth * 0.72) / perGroup, MAX_BAR_WIDTH);
  const gap = slotWidth - barWidth * perGroup;
  const corner = Math.min(barWidth / 2, 5);
  // The library nests several views for each bar, so a slot without data is only spacing.
  // The first stays, since `initialSpacing` is counted twice.
  const bars = groups.flatMap((group, slot) =>
    group.flatMap((bar, index) =>
      bar.coverage === 'none' && slot + index > 0
        ? []
        : { bar, left: slot * slotWidth + index * barWidth },
    ),
  );
  const data = bars.map(({ bar, left }, index) => ({
    value:
      bar.coverage === 'none'
        ? 0
        : Math.max(bar.energyWh / 1000, (ceiling * MIN_BAR_HEIGHT) / height),
    spacing: (bars[index + 1]?.left ?? width) - left - barWidth,
    labelComponent: noLabel,
  }));
  const corners = { borderTopLeftRadius: corner, borderTopRightRadius: corner };
  const drawBar = (_: unknown, index = 0) => {
    const bar = bars[index]?.bar;
    return bar && <Bar bar={bar} corners={corners} />;
  };
  return (
    <View style={[styles.chart, { left: gap / 2 }]} {...unfocusable}>
      <BarChart
        data={data}
        width={width}
        height={height}
        maxValue={ceiling}
        barWidth={barWidth}
        initialSpacing={0}
        endSpacing={0}
        frontColor="transparent"
        barInnerComponent={drawBar}
        focusedBarIndex={NO_FOCUS}
        hideAxesAndRules
        xAxisThickness={0}
        yAxisThickness={0}
        yAxisLabelWidth={0}
        yAxisExtraHeight={0}
        disablePress
        disableScroll
      />
    </View>
  );
}

function Bar({ bar, corners }: { bar: EnergyBar; corners: ViewStyle }) {
  const colors = useColors();
  const look = lookOf(bar);
  const { base, energyWh, color } = bar;
  const baseShare =
    base && energyWh > 0 && look !== 'suspect' ? Math.min(1, base.energyWh / energyWh) : 0;
  return (
    <View testID={`bar-${bar.coverage === 'none' ? 'none' : look}`} style={[styles.bar, corners]}>
      {baseShare < 1 && (
        <View style={[{ flex: 1 - baseShare }, corners, fillOf(look, color, colors)]} />
      )}
      {base && baseShare > 0 && (
        <View style={[{ flex: baseShare }, fillOf(look, base.color, colors)]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { position: 'absolute', top: 0, right: 0 },
  bar: { width: '100%', height: '100%', overflow: 'hidden' },
});
