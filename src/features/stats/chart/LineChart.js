import { memo, useId, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Defs, G, Line, LinearGradient, Path, Stop, Svg, Text } from 'react-native-svg';
import { colors, fonts, opacity, size, space, typography } from '../../../theme/tokens.js';
import { plot } from './geometry.js';

const boxIn = (width) => ({
  left: size.iconLarge,
  right: width - space.sm,
  top: space.sm,
  bottom: size.chart - space.sm,
});

/** Draws `ratings` with a marker on the `marked` index. A touch or a drag calls `onMark(index)`. */
export function LineChart({ label, ratings, marked, onMark }) {
  const [width, setWidth] = useState(0);
  const layout = useMemo(
    () => ({ ...boxIn(width), ...plot(ratings, boxIn(width)) }),
    [ratings, width],
  );
  const follow = ({ nativeEvent }) => void onMark(layout.indexAt(nativeEvent.locationX));
  const [x, y] = [layout.x(marked), layout.y(ratings[marked])];

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={follow}
      onResponderMove={follow}
      style={styles.chart}
    >
      {width > 0 && (
        <Svg width={width} height={size.chart}>
          <Curve layout={layout} />
          <Line
            x1={x}
            x2={x}
            y1={layout.top}
            y2={layout.bottom}
            stroke={colors.muted}
            strokeDasharray={space.xs}
          />
          <Circle
            cx={x}
            cy={y}
            r={size.dot / 2}
            fill={colors.text}
            stroke={colors.accent}
            strokeWidth={size.line}
          />
        </Svg>
      )}
    </View>
  );
}

const Curve = memo(function Curve({ layout: { grid, points, y, left, right, bottom } }) {
  // Screens lower in the stack share the web page, and so its ids.
  const washId = useId().replace(/\W/g, '');
  const line = `M${points.map((point) => point.map((value) => value.toFixed(1))).join('L')}`;
  const isCrowded = points.length * size.line > right - left;
  return (
    <G>
      <Defs>
        <LinearGradient id={washId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.accent} stopOpacity={2 * opacity.glow} />
          <Stop offset={1} stopColor={colors.blue} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {grid.map((rating) => (
        <G key={rating}>
          <Line x1={left} x2={right} y1={y(rating)} y2={y(rating)} stroke={colors.hairline} />
          <Text
            x={0}
            y={y(rating) + space.xs}
            fill={colors.muted}
            fontFamily={fonts.numbers}
            fontSize={typography.caption.fontSize}
          >
            {rating}
          </Text>
        </G>
      ))}
      <Path d={`${line}V${bottom}H${left}Z`} fill={`url(#${washId})`} />
      <Path
        d={line}
        fill="none"
        stroke={colors.accent}
        strokeWidth={isCrowded ? size.hairline : size.line}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </G>
  );
});

const styles = StyleSheet.create({
  // A touch is measured from whatever it lands on, so the drawing must take none.
  chart: { height: size.chart, pointerEvents: 'box-only', userSelect: 'none' },
});
