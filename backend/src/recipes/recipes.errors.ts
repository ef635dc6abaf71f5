import { describeLoop } from '@coffee-cart/core/costing';
import { listNames } from '@coffee-cart/core/text';
import { AppError } from '../common/errors';

const MOST_NAMES = 10;

export class InUseError extends AppError {
  constructor(kind: 'item' | 'batch', name: string, recipes: string[]) {
    super(
      409,
      `${kind}_in_use`,
      `${name} is used in ${listNames(recipes, MOST_NAMES)}. Take it out of there first.`,
    );
  }
}

export class BreaksRecipesError extends AppError {
  constructor(name: string, recipes: string[]) {
    super(
      409,
      'unit_not_convertible',
      `${name} could no longer be measured as it is in ${listNames(recipes, MOST_NAMES)}. Give a size or a density that converts it, or change it there first.`,
    );
  }
}

export class LoopError extends AppError {
  constructor(loop: string[]) {
    super(409, 'batch_loop', describeLoop(loop));
  }
}

/** Another business's record looks the same as one that never existed. */
export class UnknownSourceError extends AppError {
  constructor(path: string) {
    const message = 'That item or batch does not exist.';
    super(404, 'not_found', `${path}: ${message}`, {
      fields: { [path]: message },
    });
  }
}
