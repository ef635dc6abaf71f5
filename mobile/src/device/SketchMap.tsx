import type { Landmark, Pin } from '@coffee-cart/core/contracts/events';
import { DOUBT_KM, offsetKm } from '@coffee-cart/core/places';
import { useState, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { colors, fontFamily, radius, tones } from '../theme';

export interface PinMapProps {
  pin: Pin;
  /** What a screen reader says. */
  label: string;
}

interface Town {
  name: string;
  x: number;
  y: number;
  labelY: number;
}

const HEIGHT = 240;
const POINTS_PER_KM = 7;
const SQUARE_KM = 5;
const SQUARE = SQUARE_KM * POINTS_PER_KM;
const LETTER = { width: 7, height: 12 };
const LINE = 20;
const LABEL = { fontFamily, fontSize: LETTER.height, fill: colors.muted };
const MARKER = 'M0 0C-4-8-11-12-11-20a11 11 0 1 1 22 0C11-12 4-8 0 0Z';

export const mapFrame: ViewStyle = {
  height: HEIGHT,
  borderRadius: radius.md,
  overflow: 'hidden',
  backgroundColor: colors.primaryTint,
};

const MARKER_SIZE = { halfWidth: 12, height: 32 };
const LABEL_DROP = 16;

const halfWidth = (name: string): number => (name.length * LETTER.width) / 2;

/** A name goes under its dot, unless the marker would hide it there. */
function placeTown(pin: Pin, landmark: Landmark): Town {
  const { name } = landmark;
  const { east, north } = offsetKm(pin, landmark);
  const [x, y] = [east * POINTS_PER_KM, -north * POINTS_PER_KM];
  const hidden =
    Math.abs(x) < halfWidth(name) + MARKER_SIZE.halfWidth &&
    y < 0 &&
    y + LABEL_DROP > -MARKER_SIZE.height;
  if (!hidden) return { name, x, y, labelY: y + LABEL_DROP };
  return {
    name,
    x,
    y,
    labelY: y > -LABEL_DROP ? LABEL_DROP : -MARKER_SIZE.height - LABEL_DROP,
  };
}

/** The towns whose names fit on the map without touching. The pin is at 0, 0. */
function placeTowns(pin: Pin, width: number): Town[] {
  const placed: Town[] = [];
  for (const landmark of pin.landmarks) {
    const town = placeTown(pin, landmark);
    const reach = halfWidth(town.name);
    // The bottom line is the scale's.
    const fits =
      Math.abs(town.x) + reach < width / 2 &&
      Math.abs(town.labelY) + LINE < HEIGHT / 2;
    const touches = placed.some(
      (other) =>
        Math.abs(other.labelY - town.labelY) < LINE &&
        Math.abs(other.x - town.x) < halfWidth(other.name) + reach,
    );
    if (fits && !touches) placed.push(town);
  }
  return placed;
}

function gridPath(width: number): string {
  const reach = Math.ceil(Math.max(width, HEIGHT) / 2 / SQUARE);
  const edge = reach * SQUARE;
  return Array.from(
    { length: 2 * reach + 1 },
    (_, line) => line * SQUARE - edge,
  )
    .map((at) => `M${at} ${-edge}V${edge}M${-edge} ${at}H${edge}`)
    .join('');
}

/** The pin among its neighbouring towns, to scale and with north up. No tiles. */
export function SketchMap({ pin, label }: PinMapProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={mapFrame}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        <G transform={`translate(${width / 2} ${HEIGHT / 2})`}>
          <Path d={gridPath(width)} stroke={colors.card} />
          <Circle
            r={DOUBT_KM[pin.precision] * POINTS_PER_KM}
            fill={colors.primary}
            opacity={0.12}
          />
          {placeTowns(pin, width).map(({ name, x, y, labelY }) => (
            <G key={`${x} ${y}`}>
              <Circle cx={x} cy={y} r={3} fill={colors.muted} />
              <Text
                {...LABEL}
                x={x}
                y={labelY}
                textAnchor="middle"
                fill={colors.navy}
              >
                {name}
              </Text>
            </G>
          ))}
          <Path
            d={MARKER}
            fill={tones.danger.text}
            stroke={colors.card}
            strokeWidth={1.5}
          />
          <Circle cy={-20} r={4} fill={colors.card} />
        </G>
        <Path
          d={`M12 ${HEIGHT - 16}v4h${SQUARE}v-4`}
          stroke={colors.muted}
          fill="none"
        />
        <Text
          {...LABEL}
          x={SQUARE + 18}
          y={HEIGHT - 10}
        >{`${SQUARE_KM} km`}</Text>
      </Svg>
    </View>
  );
}
