import { drawReceipt } from '../src/demo/draw-receipt';

/** Two gallons of milk, sugar and a coupon: 11.53 in all. */
export const drawMarketReceipt = () =>
  drawReceipt({
    store: 'HILLSIDE MARKET',
    date: '03/14/2025',
    rows: [
      ['WHOLE MILK GAL', '8.58'],
      ['2 @ 4.29'],
      ['CANE SUGAR', '3.10'],
      ['COUPON', '-1.00'],
      ['SUBTOTAL', '10.68'],
      ['TAX', '0.85'],
      ['TOTAL', '11.53'],
    ],
    fontfile:
      require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  });
