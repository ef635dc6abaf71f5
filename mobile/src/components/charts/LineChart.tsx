import { formatDate, type CalendarDate } from '@coffee-cart/core/dates';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useToday } from '../../auth/account';
import { colors, space } from '../../theme';
import { Row } from '../Row';
import { Text } from '../Text';

export interface Point {
  date: CalendarDate;
  value: number;
  /** The value as people read it. */
  text: string;
}

interface Props {
  label: string;
  /** Oldest first. Of several on one day, the last counts. */
  points: readonly Point[];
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

/** A price over time: each value holds until the next, and the last until today. */
export function LineChart({ label, points: all }: Props): ReactElement | null {
  const today = useToday();
  const [width, setWidth] = useState(0);
  const points = all
    .filter(({ date }, at) => date !== all[at + 1]?.date)
    .filter(({ value }, at, daily) => value !== daily[at - 1]?.value);
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last) return null;

  const end = last.date > today ? last.date : today;
  const toX = scale([first.date, end].map(Date.parse), MARGIN, width - MARGIN);
  const toY = scale(
    points.map(({ value }) => value),
    HEIGHT - 2 * MARGIN,
    MARGIN,
  );
  const dots = points.map(({ date, value }) => ({
    cx: toX(Date.parse(date)),
    cy: toY(value),
  }));
  const steps = dots.map(({ cx, cy }, index) =>
    index === 0 ? `M${cx} ${cy}` : `H${cx}V${cy}`,
  );
  const line = `${steps.join('')}H${toX(Date.parse(end))}`;
  const from = formatDate(first.date);
  const until = end === today ? 'Today' : formatDate(end);

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: from ${first.text} (${from}) to ${last.text} (${until})`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ gap: space.xs }}
    >
      <Svg width="100%" height={HEIGHT}>
        <Path
          d={`${line}V${HEIGHT}H${toX(Date.parse(first.date))}Z`}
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
          {from}
        </Text>
        <Text variant="caption" tone="muted" align="right">
          {last.text}
          {'\n'}
          {until}
        </Text>
      </Row>
    </View>
  );
}
