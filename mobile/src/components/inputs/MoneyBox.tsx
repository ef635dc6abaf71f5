import { currencyDigits, formatMoney } from '@coffee-cart/core/numbers';
import { useMemo, type ReactElement } from 'react';
import { useBusiness } from '../../auth/account';
import { NumberBox, type NumberBoxProps } from './NumberBox';

/** The sign and decimal places of the business's currency. */
export function useCurrencyProps(): { prefix: string; places: number } {
  const { currency } = useBusiness();
  return useMemo(
    () => ({
      prefix: formatMoney('0', currency)
        .replace(/0[.,]?0*/, '')
        .trim(),
      places: currencyDigits(currency),
    }),
    [currency],
  );
}

export function MoneyBox(props: NumberBoxProps): ReactElement {
  return <NumberBox {...useCurrencyProps()} {...props} />;
}
