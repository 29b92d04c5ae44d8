import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';
import { AppText, Card, usePalette } from '../../../components';
import { barChart, SERIES, SERIES_LABELS, type BarChart } from '../domain/barChart';
import { spellRange, type DayRange } from '../domain/dayRange';
import { spellTally } from '../domain/tally';
import type { Timeline } from '../domain/timeline';

const HEIGHT = 170;
const FONT_SIZE = 12;

export function Legend(): ReactElement {
  const palette = usePalette();
  return (
    <View className="flex-row flex-wrap gap-x-3">
      {SERIES.map(series => (
        <View key={series} className="flex-row items-center gap-1.5">
          <View className="h-2.5 w-2.5 rounded-sm" style={{ backgroundColor: palette[series] }} />
          <AppText variant="caption">{SERIES_LABELS[series]}</AppText>
        </View>
      ))}
    </View>
  );
}

function Drawing({ chart: { plot, ticks, slots }, width }: { chart: BarChart; width: number }): ReactElement {
  const palette = usePalette();
  const label = { fill: palette.subtle, fontSize: FONT_SIZE, fontFamily: 'Inter-Regular' };
  return (
    <Svg aria-hidden width={width} height={HEIGHT}>
      {ticks.map(({ y, label: feet }, index) => (
        <G key={feet}>
          <Line x1={plot.x} x2={width} y1={y} y2={y} stroke={index === 0 ? palette.input : palette.border} />
          <Text {...label} x={plot.x - 6} y={y + 4} textAnchor="end">
            {feet}
          </Text>
        </G>
      ))}
      {slots.map(({ bucket, column, labelled, ...bars }) => (
        <G key={bucket.from}>
          {SERIES.map(series => (
            <Rect key={series} {...bars[series]} rx={1.5} fill={palette[series]} />
          ))}
          {labelled && (
            <Text {...label} x={column.x + column.width / 2} y={HEIGHT - 5} textAnchor="middle">
              {bucket.label}
            </Text>
          )}
        </G>
      ))}
    </Svg>
  );
}

/** Feet over time. Each pair of bars is a button that says its figures and opens its logs. */
export function TimelineChart({
  timeline,
  onOpen,
}: {
  timeline: Timeline;
  onOpen: (range: DayRange) => void;
}): ReactElement {
  const [width, setWidth] = useState(0);
  const chart = width > 0 ? barChart(timeline.buckets, width, HEIGHT, FONT_SIZE) : null;
  return (
    <Card testID="production-chart" className="gap-1 px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText role="heading" aria-level={2} variant="overline">{`Feet by ${timeline.period}`}</AppText>
        <Legend />
      </View>
      <View
        style={{ height: HEIGHT }}
        // A covered screen reports a width of 0 in a browser.
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
      >
        {chart && <Drawing chart={chart} width={width} />}
        {chart?.slots
          .filter(slot => slot.bucket.logs > 0)
          .map(({ bucket, column }) => (
            <Pressable
              key={bucket.from}
              role="button"
              aria-label={`${spellRange(bucket)}: ${spellTally(bucket)}`}
              onPress={() => onOpen({ from: bucket.from, to: bucket.to })}
              className="absolute inset-y-0 rounded-md hover:bg-subtle/10 active:bg-subtle/20"
              style={{ left: column.x, width: column.width }}
            />
          ))}
      </View>
    </Card>
  );
}
