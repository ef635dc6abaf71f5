import type { Extraction } from '@coffee-cart/core/contracts/receipts';
import type { DateHints } from './parser/dates';

export interface ReadRequest extends DateHints {
  photo: Uint8Array;
}

/** Turns a photo into a receipt's figures. It rejects when it cannot, or when `signal` aborts. */
export abstract class ReceiptReader {
  abstract read(request: ReadRequest, signal: AbortSignal): Promise<Extraction>;
}
