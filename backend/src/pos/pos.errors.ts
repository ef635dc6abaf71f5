import type { PosErrorCode } from '@coffee-cart/core/contracts/pos';
import { AppError } from '../common/errors';

// Never a 401, which would tell the app that its own session is over.
const FAILURES: Record<PosErrorCode, [status: number, message: string]> = {
  pos_refused: [
    400,
    'Clover refused these details. Check the region, the merchant ID and the token, and that the token may read Merchant and Orders.',
  ],
  pos_revoked: [
    409,
    'The Clover token no longer works. An owner needs to connect Clover again in Settings.',
  ],
  pos_busy: [503, 'Clover is asking us to slow down. Try again in a moment.'],
  pos_unreachable: [502, 'Clover is not answering. Try again in a moment.'],
};

export class PosError extends AppError {
  constructor(code: PosErrorCode) {
    const [status, message] = FAILURES[code];
    super(status, code, message);
  }
}
