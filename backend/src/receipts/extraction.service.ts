import {
  RECEIPT_LIMITS,
  type Extraction,
  type Receipt,
} from '@coffee-cart/core/contracts/receipts';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../common/caller';
import { Terminal } from '../common/terminal';
import { PhotosService } from '../photos/photos.service';
import { ReceiptReader } from './receipt-reader';
import { ReceiptsService } from './receipts.service';

/** Where 03/04 is written month first. */
const MONTH_FIRST_CURRENCIES = ['USD', 'CAD', 'PHP'];

@Injectable()
export class ExtractionService {
  constructor(
    private readonly receipts: ReceiptsService,
    private readonly photos: PhotosService,
    private readonly reader: ReceiptReader,
    private readonly terminal: Terminal,
  ) {}

  /** A failure is a result, not an error: the owner then enters the lines by hand. */
  async extract(caller: Caller, id: string): Promise<Receipt> {
    const receipt = await caller.read((scope) => this.receipts.get(scope, id));
    if (receipt.savedAt) return receipt;
    const extraction = receipt.imageKey
      ? await this.read(caller, receipt.imageKey)
      : null;
    return caller.write((scope) =>
      this.receipts.recordExtraction(scope, id, extraction),
    );
  }

  private async read(
    caller: Caller,
    imageKey: string,
  ): Promise<Extraction | null> {
    const { today, business } = caller.identity;
    const deadline = new AbortController();
    const timer = setTimeout(
      () => deadline.abort(new Error('It took too long.')),
      RECEIPT_LIMITS.extractMs,
    );
    try {
      const photo = await this.photos.read(caller, imageKey);
      const monthFirst = MONTH_FIRST_CURRENCIES.includes(business.currency);
      const extraction = await this.reader.read(
        { photo, today, monthFirst },
        deadline.signal,
      );
      return extraction.total === null && extraction.lines.length === 0
        ? null
        : extraction;
    } catch (error) {
      this.terminal.print(
        `A receipt could not be read. ${deadline.signal.reason ?? error}`,
      );
      return null;
    } finally {
      clearTimeout(timer);
    }
  }
}
