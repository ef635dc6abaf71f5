import type { StockState } from '@coffee-cart/core/stock';
import type { Tone } from '../../theme';

export const STOCK_LOOKS: Record<StockState, { label: string; tone: Tone }> = {
  ok: { label: 'In stock', tone: 'success' },
  low: { label: 'Low', tone: 'warning' },
  out: { label: 'Out', tone: 'danger' },
};
