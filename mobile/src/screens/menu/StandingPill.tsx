import type { Standing } from '@coffee-cart/core/contracts/menu';
import { STANDING_LABELS } from '@coffee-cart/core/costing';
import type { ReactElement } from 'react';
import { Pill } from '../../components/Pill';
import { STANDING_TONES } from './standing';

export function StandingPill({
  standing,
}: {
  standing: Standing;
}): ReactElement {
  return (
    <Pill label={STANDING_LABELS[standing]} tone={STANDING_TONES[standing]} />
  );
}
