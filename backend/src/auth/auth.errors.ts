import { DEACTIVATED_MESSAGE } from '@coffee-cart/core/contracts/common';
import { AppError } from '../common/errors';

export class UnauthenticatedError extends AppError {
  constructor() {
    super(401, 'unauthenticated', 'Sign in to go on.');
  }
}

export class DeactivatedError extends AppError {
  constructor() {
    super(403, 'deactivated', DEACTIVATED_MESSAGE);
  }
}

export class NoBusinessError extends AppError {
  constructor() {
    super(403, 'no_business', 'Create your business first.');
  }
}

export class WrongCodeError extends AppError {
  constructor() {
    const message =
      'That code is wrong or no longer works. Check it, or ask for a new one.';
    super(400, 'wrong_code', message, { fields: { code: message } });
  }
}

export class SpentLinkError extends AppError {
  constructor() {
    super(
      400,
      'spent_link',
      'That link was already used or has expired. Ask for a new one.',
    );
  }
}
