import { memo, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';
import { AppText, usePalette } from '../../../components';
import { depthProfile, type DepthProfile } from '../../../domain/depthProfile';
import { formatFeet } from '../../../domain/feet';
import type { Station } from '../../../domain/logContent';
import { counted } from '../../../domain/plural';
import { spellSpan, stationSpan } from '../../../domain/stationing';

/** The profile is laid out for 10-unit labels, and drawn this much larger to be read in sunlight. */
const ZOOM = 1.2;
const HEIGHT = 156;

function Drawing({ profile, width }: { profile: DepthProfile; width: number }): ReactElement {
  const palette = usePalette();
  const { left, top, right, bottom } = profile.plot;
  const label = { fill: palette.subtle, fontSize: 10, fontFamily: 'Inter-Regular' };
  return (
    <Svg width={width} height={HEIGHT} viewBox={`0 0 ${width / ZOOM} ${HEIGHT / ZOOM}`}>
      <Rect x={left} y={top} width={right - left} height={bottom - top} fill={palette.muted} opacity={0.5} />
      {profile.depthTicks.map(tick => (
        <G key={tick.label}>
          <Line x1={left} x2={right} y1={tick.at} y2={tick.at} stroke={palette.border} strokeWidth={0.75} />
          <Text {...label} x={left - 5} y={tick.at + 3.5} textAnchor="end">{`${tick.label}′`}</Text>
        </G>
      ))}
      {profile.stationTicks.map(tick => (
        <G key={tick.label}>
          <Line x1={tick.at} x2={tick.at} y1={bottom} y2={bottom + 3} stroke={palette.input} />
          <Text {...label} x={tick.at} y={bottom + 14} textAnchor="middle">
            {tick.label}
          </Text>
        </G>
      ))}
      <Line x1={left} x2={right} y1={top} y2={top} stroke={palette.subtle} strokeWidth={1.5} />
      <Path d={profile.path} fill="none" stroke={palette.drilled} strokeWidth={2} strokeLinejoin="round" />
      {profile.dots.map(dot => (
        <Circle key={dot.row} cx={dot.x} cy={dot.y} r={2.25} fill={palette.drilled} />
      ))}
    </Svg>
  );
}

interface DepthProfileChartProps {
  stations: readonly Pick<Station, 'station' | 'depth_ft'>[];
}

/** A side view of the bore. It fills the width that it is given, and keeps its height with nothing to draw. */
export const DepthProfileChart = memo(({ stations }: DepthProfileChartProps): ReactElement => {
  const [width, setWidth] = useState(0);
  const profile = useMemo(() => depthProfile(stations, width / ZOOM, HEIGHT / ZOOM), [stations, width]);
  const summary = profile
    ? `Depth profile: ${counted(profile.points.length, 'reading')}, ${spellSpan(stationSpan(stations))}, deepest ${formatFeet(profile.deepestFt)}`
    : 'Depth profile: no readings yet';
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      className="justify-center"
      style={{ height: HEIGHT }}
      // A covered screen reports a width of 0 in a browser.
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
    >
      {profile && <Drawing profile={profile} width={width} />}
      {!profile && width > 0 && (
        <AppText variant="caption" className="text-center">
          The profile appears with the first depth.
        </AppText>
      )}
    </View>
  );
});
