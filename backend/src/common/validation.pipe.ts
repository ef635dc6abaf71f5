import type { ArgumentMetadata, PipeTransform, Type } from '@nestjs/common';
import { plainToInstance } from 'class-transformer';
import { isObject, validateSync, type ValidationError } from 'class-validator';
import { InvalidError } from './errors';

const MOST_PROBLEMS = 50;

function* problemsIn(
  errors: ValidationError[],
  parent = '',
): Generator<[string, string]> {
  for (const { property, constraints, children = [] } of errors) {
    const path = `${parent}${property}`;
    if (!constraints) yield* problemsIn(children, `${path}.`);
    else if (constraints.whitelistValidation) yield [path, 'Unknown field.'];
    else
      yield [path, constraints.field ?? Object.values(constraints).join(' ')];
  }
}

function instantiate<T>(dto: Type<T>, input: object): T {
  try {
    return plainToInstance(dto, input);
  } catch {
    throw new InvalidError('The request is nested in a way that no field is.');
  }
}

/** Cleans and checks input against a DTO, refusing unknown fields. */
export function parse<T extends object>(dto: Type<T>, input: unknown): T {
  if (!isObject(input)) throw new InvalidError('Send a JSON object.');
  const parsed = instantiate(dto, input);
  const errors = validateSync(parsed, {
    whitelist: true,
    forbidNonWhitelisted: true,
  });
  if (errors.length === 0) return parsed;
  const problems = [...problemsIn(errors)].slice(0, MOST_PROBLEMS);
  throw new InvalidError(Object.fromEntries(problems));
}

export class DtoPipe implements PipeTransform {
  transform(
    value: unknown,
    { type, data, metatype }: ArgumentMetadata,
  ): unknown {
    const isWholeInput = type !== 'custom' && data === undefined;
    return isWholeInput && metatype ? parse(metatype, value ?? {}) : value;
  }
}
