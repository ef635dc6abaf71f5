import { UNDO_MINUTES } from '@coffee-cart/core/contracts/maintenance';
import { AppError, ForbiddenError, InvalidError } from '../common/errors';

export class RetiredError extends AppError {
  constructor() {
    const message = 'This machine is retired. An owner can bring it back.';
    super(409, 'retired', message);
  }
}

export class FaultClosedError extends AppError {
  constructor() {
    super(409, 'fault_closed', 'That fault has already been closed.');
  }
}

export class RepairBeforeFaultError extends InvalidError {
  constructor() {
    super({ date: 'Cannot be before the fault.' });
  }
}

export class TooLateToUndoError extends ForbiddenError {
  constructor() {
    super(
      `You can undo only your own entries, for ${UNDO_MINUTES} minutes. Ask an owner to delete this one.`,
    );
  }
}
