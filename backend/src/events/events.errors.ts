import { STAFF_UNAVAILABLE } from '@coffee-cart/core/contracts/events';
import { END_AFTER_START } from '@coffee-cart/core/scheduling';
import { AppError, InvalidError } from '../common/errors';

export class BackwardsEventError extends InvalidError {
  constructor() {
    super({ end: END_AFTER_START });
  }
}

export class StaffUnavailableError extends AppError {
  /** Takes a sentence for each member, keyed by their id. */
  constructor(reasons: Record<string, string>) {
    const message = `Not everyone is available. ${Object.values(reasons).join(' ')}`;
    super(409, STAFF_UNAVAILABLE, message, { fields: reasons });
  }
}
