import { MOST_MONTHS } from '@coffee-cart/core/contracts/equipment';
import type {
  CoverTerm,
  SaveCover,
} from '@coffee-cart/core/contracts/warranty';
import { formatDate, type CalendarDate } from '@coffee-cart/core/dates';
import {
  describeMonths,
  lastDayOf,
  termProblem,
} from '@coffee-cart/core/equipment';
import type { Decimal } from '@coffee-cart/core/numbers';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useToday } from '../../auth/account';
import { DateField } from '../../components/form/DateField';
import { NumberField } from '../../components/form/NumberField';
import { SelectField } from '../../components/form/SelectField';
import type { Option } from '../../components/option';

const USUAL_MONTHS = [6, 12, 24, 36, 60];

/** `term` is `none`, `lifetime`, `date`, `months`, or a usual length. */
export interface TermValues {
  term: string;
  endDate: CalendarDate | null;
  months: Decimal | null;
}

const TERMS: Option[] = [
  ...USUAL_MONTHS.map((months) => ({
    value: String(months),
    label: describeMonths(months),
  })),
  { value: 'date', label: 'Until a date' },
  { value: 'months', label: 'Another length' },
  { value: 'lifetime', label: 'Lifetime' },
];

export function termValues(
  cover: CoverTerm | undefined,
  blank: string,
): TermValues {
  const values = {
    term: cover ? 'lifetime' : blank,
    endDate: null,
    months: null,
  };
  if (cover?.endDate)
    return { ...values, term: 'date', endDate: cover.endDate };
  if (!cover?.lengthMonths) return values;
  const months = String(cover.lengthMonths);
  return USUAL_MONTHS.includes(cover.lengthMonths)
    ? { ...values, term: months }
    : { ...values, term: 'months', months };
}

export function endOf({
  term,
  endDate,
  months,
}: TermValues): Required<
  Pick<SaveCover, 'endDate' | 'lengthMonths' | 'lifetime'>
> {
  return {
    endDate: term === 'date' ? endDate : null,
    lengthMonths: Number(term === 'months' ? months : term) || null,
    lifetime: term === 'lifetime',
  };
}

interface Props {
  label: string;
  startDate?: CalendarDate | null;
  purchaseDate: CalendarDate | null;
  /** Offers "No warranty". */
  optional?: boolean;
}

/** How long a cover lasts: one field, and a second only for an unusual term. */
export function TermFields({
  label,
  startDate = null,
  purchaseDate,
  optional,
}: Props): ReactElement {
  const { control } = useFormContext<TermValues>();
  const today = useToday();
  const [term, endDate, months] = useWatch({
    control,
    name: ['term', 'endDate', 'months'],
  });
  const cover = { startDate, ...endOf({ term, endDate, months }) };
  const problem = termProblem(cover, purchaseDate) ?? undefined;
  const isLength =
    Number.isInteger(cover.lengthMonths) &&
    Number(cover.lengthMonths) <= MOST_MONTHS;
  const lastDay = isLength && lastDayOf(cover, purchaseDate);
  return (
    <>
      <SelectField
        control={control}
        name="term"
        label={label}
        options={
          optional ? [{ value: 'none', label: 'No warranty' }, ...TERMS] : TERMS
        }
        hint={
          lastDay
            ? `${lastDay < today ? 'Ended' : 'Ends'} ${formatDate(lastDay)}`
            : undefined
        }
        validate={() => (term === 'date' ? undefined : problem)}
      />
      {term === 'date' && (
        <DateField
          control={control}
          name="endDate"
          label="Last day of cover"
          required
          validate={() => problem}
        />
      )}
      {term === 'months' && (
        <NumberField
          control={control}
          name="months"
          label="Length"
          suffix="months"
          required
          whole
          positive
          max={String(MOST_MONTHS)}
        />
      )}
    </>
  );
}
