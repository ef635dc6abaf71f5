import {
  EXPORT_KINDS,
  IMPORT_KINDS,
  type ExportKind,
  type ImportChoices,
  type ImportKind,
} from '@coffee-cart/core/contracts/imports';
import { isObject } from 'class-validator';
import { field, Problem } from '../../common/field';
import { Flag, Line, OneOf } from '../../common/fields';

export class ImportKindDto {
  @OneOf(IMPORT_KINDS)
  kind!: ImportKind;
}

export class ExportKindDto {
  @OneOf(EXPORT_KINDS)
  kind!: ExportKind;
}

/** A form holds only text, so a map travels as JSON. */
function TextMap(): PropertyDecorator {
  const problem = new Problem('Must be a JSON object whose values are text.');
  return field({ type: String, format: 'json' }, { optional: true }, (raw) => {
    try {
      const map: unknown = JSON.parse(String(raw));
      const holdsText =
        isObject(map) &&
        Object.values(map).every(
          (value) => value === null || typeof value === 'string',
        );
      return holdsText ? map : problem;
    } catch {
      return problem;
    }
  });
}

export class ImportChoicesDto implements ImportChoices {
  @Line({ optional: true })
  sheet?: string;

  @TextMap()
  columns?: Record<string, string | null>;

  @TextMap()
  answers?: Record<string, string>;

  @Flag({ optional: true })
  skipErrors?: boolean;
}
