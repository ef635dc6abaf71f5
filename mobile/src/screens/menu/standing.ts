import type { Standing } from '@coffee-cart/core/contracts/menu';
import type { Tone } from '../../theme';

export const STANDING_TONES: Record<Standing, Tone> = {
  incomplete: 'warning',
  below_target: 'danger',
  no_price: 'muted',
  on_target: 'success',
};

/** Whether to offer the suggested price. */
export function needsPrice(standing: Standing | undefined): boolean {
  return standing === 'below_target' || standing === 'no_price';
}
