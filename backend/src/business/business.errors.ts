import { AppError } from '../common/errors';

export class SignUpClosedError extends AppError {
  constructor() {
    super(
      403,
      'sign_up_closed',
      'This server already has a business. Ask its owner for an invite.',
    );
  }
}

export class AlreadyInBusinessError extends AppError {
  constructor() {
    super(
      409,
      'already_in_business',
      'This address already belongs to a business. Sign in again to open it.',
    );
  }
}
