import { AppError } from '../common/errors';

export class LastOwnerError extends AppError {
  constructor() {
    super(
      409,
      'last_owner',
      'This is the last active owner. Make someone else an owner first.',
    );
  }
}

export class AddressTakenError extends AppError {
  constructor() {
    const message = 'This address already belongs to a team.';
    super(409, 'address_taken', message, { fields: { email: message } });
  }
}

export class MemberDeactivatedError extends AppError {
  constructor() {
    super(409, 'member_deactivated', 'Reactivate this member first.');
  }
}
