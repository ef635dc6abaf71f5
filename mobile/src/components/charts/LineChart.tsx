import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { colors, space } from '../../theme';
import { Row } from '../Row';
import { Text } from '../Text';

export interface Point {
  /** The position along the bottom, such as a date's milliseconds. */
  x: number;
  value: number;
  label: string;
  /** The value as people read it. */
  text: string;
}

interface Props {
  label: string;
  /** In order of `x`. */
  points: readonly Point[];
  /** Holds each value until the next, as a price does. */
  stepped?: boolean;
}

const HEIGHT = 130;
const MARGIN = 8;
const MOST_DOTS = 24;

/** Maps the values' range onto `from`..`to`; a flat range goes midway. */
function scale(
  values: number[],
  from: number,
  to: number,
): (value: number) => number {
  const least = Math.min(...values);
  const range = Math.max(...values) - least;
  return (value) =>
    from + (to - from) * (range ? (value - least) / range : 0.5);
}

export function LineChart({
  label,
  points,
  stepped = false,
}: Props): ReactElement | null {
  const [width, setWidth] = useState(0);
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last) return null;

  const toX = scale(
    points.map(({ x }) => x),
    MARGIN,
    width - MARGIN,
  );
  const toY = scale(
    points.map(({ value }) => value),
    HEIGHT - 2 * MARGIN,
    MARGIN,
  );
  const dots = points.map(({ x, value }) => ({ cx: toX(x), cy: toY(value) }));
  const line = dots
    .map(({ cx, cy }, index) => {
      if (index === 0) return `M${cx} ${cy}`;
      return stepped ? `H${cx}V${cy}` : `L${cx} ${cy}`;
    })
    .join('');

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: from ${first.text} (${first.label}) to ${last.text} (${last.label})`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ gap: space.xs }}
    >
      <Svg width="100%" height={HEIGHT}>
        <Path
          d={`${line}V${HEIGHT}H${toX(first.x)}Z`}
          fill={colors.primaryTint}
        />
        <Line
          x1={0}
          x2={width}
          y1={HEIGHT}
          y2={HEIGHT}
          stroke={colors.border}
          strokeWidth={2}
        />
        <Path
          d={line}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {dots.length <= MOST_DOTS &&
          dots.map((dot, index) => (
            <Circle key={index} {...dot} r={4} fill={colors.primary} />
          ))}
      </Svg>
      <Row spread align="flex-start">
        <Text variant="caption" tone="muted">
          {first.text}
          {'\n'}
          {first.label}
        </Text>
        <Text variant="caption" tone="muted" align="right">
          {last.text}
          {'\n'}
          {last.label}
        </Text>
      </Row>
    </View>
  );
}
