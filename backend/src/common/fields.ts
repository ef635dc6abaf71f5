import { LIMITS } from '@coffee-cart/core/contracts/limits';
import { isCalendarDate } from '@coffee-cart/core/dates';
import { exact, readNumber, type Decimal } from '@coffee-cart/core/numbers';
import { normalizeEmail } from '@coffee-cart/core/text';
import { applyDecorators, type Type as Class } from '@nestjs/common';
import { PartialType } from '@nestjs/swagger';
import { plainToInstance, Transform } from 'class-transformer';
import {
  isEmail,
  isISO8601,
  isObject,
  isUUID,
  ValidateNested,
} from 'class-validator';
import {
  checked,
  field,
  listProblem,
  Problem,
  REQUIRED,
  type FieldOptions,
} from './field';

type TextOptions = FieldOptions & { max?: number; blank?: boolean };

function text(
  options: TextOptions & { max: number },
  tidy: (raw: string) => string,
): PropertyDecorator {
  return field({ type: String, maxLength: options.max }, options, (raw) => {
    if (typeof raw !== 'string') return new Problem('Must be text.');
    if (raw.includes('\0')) return new Problem('Cannot hold a NUL character.');
    const value = tidy(raw).trim();
    if (value === '' && !options.blank) return REQUIRED;
    return value.length > options.max
      ? new Problem(`At most ${options.max} characters.`)
      : value;
  });
}

/** One line of text, which may be empty only with `blank`. */
export function Line(options: TextOptions = {}): PropertyDecorator {
  return text({ max: LIMITS.nameLength, ...options }, (raw) =>
    raw.replace(/[\s\p{Cc}]+/gu, ' '),
  );
}

/** Any number of lines, which may be empty unless `blank` is false. */
export function Prose(options: TextOptions = {}): PropertyDecorator {
  return text({ max: LIMITS.textLength, blank: true, ...options }, (raw) =>
    raw.replace(/\r\n?/g, '\n'),
  );
}

export function Email(options: FieldOptions = {}): PropertyDecorator {
  return field({ type: String, format: 'email' }, options, (raw) => {
    const email = typeof raw === 'string' ? normalizeEmail(raw) : '';
    // The validator accepts quoted control characters and throws on half an emoji.
    return !/["\p{Cc}\p{Cs}]/u.test(email) && isEmail(email)
      ? email
      : new Problem('Must be an e-mail address, as ana@example.com.');
  });
}

function readAmount(raw: unknown): Decimal | Problem {
  const typed =
    typeof raw === 'number'
      ? raw.toLocaleString('en-US', { maximumFractionDigits: 12 })
      : raw;
  if (typeof typed !== 'string') return new Problem('Must be a number.');
  // In JSON a point is always the decimal mark; only `1,299` is in doubt.
  const sure = typeof raw === 'number' || !typed.includes(',');
  const reading = readNumber(typed, sure ? '.' : undefined);
  if (reading.kind === 'number') return reading.value;
  return new Problem(
    reading.kind === 'ambiguous'
      ? `Could be ${reading.withPoint} or ${reading.withComma}: write one of those.`
      : 'Must be a number.',
  );
}

interface AmountOptions extends FieldOptions {
  /** Zero unless given. */
  min?: Decimal;
  max?: Decimal;
  positive?: boolean;
  signed?: boolean;
}

/** Money or a quantity, sent as a string or a number, read as a Decimal. */
export function Amount(options: AmountOptions = {}): PropertyDecorator {
  const { max = LIMITS.number, min = options.signed ? `-${max}` : '0' } =
    options;
  return field({ type: String, format: 'decimal' }, options, (raw) => {
    const amount = readAmount(raw);
    if (amount instanceof Problem) return amount;
    const value = exact(amount);
    if (options.positive && value.lte(0)) {
      return new Problem('Must be more than 0.');
    }
    if (value.lt(min)) return new Problem(`Must be ${min} or more.`);
    return value.gt(max) ? new Problem(`Must be ${max} or less.`) : amount;
  });
}

export function Integer(
  options: FieldOptions & { min: number; max: number },
): PropertyDecorator {
  const { min, max } = options;
  const schema = { type: 'integer', minimum: min, maximum: max } as const;
  return field(schema, options, (raw) => {
    const value = Number(readAmount(raw));
    return Number.isInteger(value) && value >= min && value <= max
      ? value
      : new Problem(`Must be a whole number from ${min} to ${max}.`);
  });
}

export function Flag(options: FieldOptions = {}): PropertyDecorator {
  return field({ type: Boolean }, options, (raw) => {
    if (raw === true || raw === 'true') return true;
    if (raw === false || raw === 'false') return false;
    return new Problem('Must be true or false.');
  });
}

export function Day(options: FieldOptions = {}): PropertyDecorator {
  return field({ type: String, format: 'date' }, options, (raw) =>
    isCalendarDate(raw) ? raw : new Problem('Must be a date, as 2026-12-31.'),
  );
}

/** An instant with its offset, read as UTC. */
export function Moment(options: FieldOptions = {}): PropertyDecorator {
  return field({ type: String, format: 'date-time' }, options, (raw) =>
    typeof raw === 'string' &&
    isCalendarDate(raw.slice(0, 10)) &&
    isISO8601(raw) &&
    /T.+(Z|[+-]\d\d:?\d\d)$/.test(raw) &&
    !Number.isNaN(Date.parse(raw))
      ? new Date(raw).toISOString()
      : new Problem('Must be a time with its zone, as 2026-12-31T08:00:00Z.'),
  );
}

export function Id(options: FieldOptions = {}): PropertyDecorator {
  return field({ type: String, format: 'uuid' }, options, (raw) =>
    typeof raw === 'string' && isUUID(raw, 'loose')
      ? raw.toLowerCase()
      : new Problem("Must be a record's id."),
  );
}

export function OneOf(
  values: readonly string[],
  options: FieldOptions = {},
): PropertyDecorator {
  return field({ type: String, enum: [...values] }, options, (raw) =>
    values.includes(raw as string)
      ? raw
      : new Problem(`Must be one of: ${values.join(', ')}.`),
  );
}

/** An object, or with `list` a list of objects, checked by another DTO. */
export function Nested(
  dto: Class,
  options: FieldOptions = {},
): PropertyDecorator {
  return applyDecorators(
    Transform(({ obj, key }) => {
      const raw: unknown = obj[key];
      if (raw == null) return raw;
      const problem = options.list ? listProblem(raw, options.list) : undefined;
      if (problem) return problem;
      const entries = options.list ? (raw as unknown[]) : [raw];
      return entries.every(isObject)
        ? plainToInstance(dto, raw)
        : new Problem('Must hold named fields.');
    }),
    checked({ type: dto }, options),
    ValidateNested(),
  );
}

/** The DTO of an edit: any field may be left out, but not nulled by that. */
export function ChangesTo<T>(dto: Class<T>): Class<Partial<T>> {
  return PartialType(dto, { skipNullProperties: false });
}
