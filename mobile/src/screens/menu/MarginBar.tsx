import type { Standing } from '@coffee-cart/core/contracts/menu';
import { exact, type Decimal, type Exact } from '@coffee-cart/core/numbers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toPercent } from '../../components/ProgressBar';
import { colors, radius, tones } from '../../theme';
import { STANDING_TONES } from './standing';

interface Props {
  marginPercent: Decimal | Exact | null | undefined;
  targetPercent: Decimal;
  standing: Standing;
}

const across = (percent: Decimal | Exact): `${number}%` =>
  `${toPercent(exact(percent).valueOf() / 100)}%`;

/** The margin as a bar, with a tick at the target. The figure goes beside it. */
export function MarginBar({
  marginPercent,
  targetPercent,
  standing,
}: Props): ReactElement {
  const backgroundColor = tones[STANDING_TONES[standing]].bright;
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[
          styles.fill,
          { width: across(marginPercent ?? '0'), backgroundColor },
        ]}
      />
      <View style={[styles.tick, { left: across(targetPercent) }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    marginVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.inset,
  },
  fill: { height: 8, borderRadius: radius.pill },
  tick: {
    position: 'absolute',
    top: -3,
    width: 2,
    height: 14,
    borderRadius: 1,
    backgroundColor: colors.navy,
  },
});
