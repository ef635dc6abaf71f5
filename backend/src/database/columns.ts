import type { Instant } from '@coffee-cart/core/dates';
import type { Decimal } from '@coffee-cart/core/numbers';
import { customType } from 'drizzle-orm/pg-core';

/** An exact `numeric`, read without the trailing zeros that sums leave. */
export const decimal = customType<{ data: Decimal; driverData: string }>({
  dataType: () => 'numeric',
  fromDriver: (value) =>
    value.includes('.') ? value.replace(/\.?0+$/, '') : value,
});

/** A `timestamptz` as ISO text. A calendar day is Drizzle's own `date()`. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});
