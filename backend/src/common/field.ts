import { applyDecorators } from '@nestjs/common';
import { ApiProperty, type ApiPropertyOptions } from '@nestjs/swagger';
import { Transform } from 'class-transformer';
import { ValidateBy, ValidateIf } from 'class-validator';

export interface FieldOptions {
  /** May be left out. */
  optional?: boolean;
  /** May be left out, or cleared with null or blank text. */
  nullable?: boolean;
  /** A list of at most this many such values. */
  list?: number;
}

/** What a field's reader returns in place of a value that it refuses. */
export class Problem {
  constructor(readonly message: string) {}
}

export const REQUIRED = new Problem('Required.');

export type Reader = (raw: unknown) => unknown;

const isBlank = (raw: unknown): boolean =>
  typeof raw === 'string' && raw.trim() === '';

export function listProblem(raw: unknown, most: number): Problem | undefined {
  if (!Array.isArray(raw)) return new Problem('Must be a list.');
  return raw.length > most ? new Problem(`At most ${most}.`) : undefined;
}

function readList(raw: unknown, most: number, read: Reader): unknown {
  const problem = listProblem(raw, most);
  if (problem) return problem;
  const values = (raw as unknown[]).map(read);
  return values.find((value) => value instanceof Problem) ?? values;
}

/** Documents a field, and reports it when it is missing or was refused. */
export function checked(
  schema: ApiPropertyOptions,
  { optional = false, nullable = false, list }: FieldOptions,
): PropertyDecorator {
  return applyDecorators(
    ApiProperty({
      ...schema,
      required: !optional && !nullable,
      ...(nullable && { nullable }),
      ...(list && { isArray: true, maxItems: list }),
    } as ApiPropertyOptions),
    ValidateIf((_, value) =>
      nullable ? value != null : !optional || value !== undefined,
    ),
    ValidateBy({
      name: 'field',
      validator: {
        validate: (value) => value != null && !(value instanceof Problem),
        defaultMessage: (failed) => (failed?.value ?? REQUIRED).message,
      },
    }),
  );
}

/** One decorator that cleans, checks and documents a request field. */
export function field(
  schema: ApiPropertyOptions,
  options: FieldOptions,
  read: Reader,
): PropertyDecorator {
  return applyDecorators(
    Transform(({ obj, key }) => {
      const raw: unknown = obj[key];
      if (raw == null) return raw;
      if (options.nullable && isBlank(raw)) return null;
      return options.list ? readList(raw, options.list, read) : read(raw);
    }),
    checked(schema, options),
  );
}
