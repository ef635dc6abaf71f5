import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { Injectable } from '@nestjs/common';
import { RateLimitedError } from '../common/errors';
import { workerEntry } from '../common/worker-entry';
import { FileRefusedError } from './imports.errors';
import type { Table } from './reading/table';
import type { ReadingJob, ReadingResult } from './spreadsheet.worker';

const TIME_LIMIT_MS = 30_000;
const MEMORY_LIMIT_MB = 512;
const MOST_AT_ONCE = 4;

/** Reads each file on a thread of its own, which a bad file cannot outlast. */
@Injectable()
export class SpreadsheetReader {
  private reading = 0;

  async read(job: ReadingJob): Promise<Table> {
    if (this.reading >= MOST_AT_ONCE) {
      throw new RateLimitedError(
        'Other files are being read. Try again in a moment.',
      );
    }
    const { file, execArgv } = workerEntry('imports/spreadsheet.worker');
    const worker = new Worker(file, {
      execArgv,
      workerData: job,
      resourceLimits: { maxOldGenerationSizeMb: MEMORY_LIMIT_MB },
    });
    this.reading += 1;
    try {
      const signal = AbortSignal.timeout(TIME_LIMIT_MS);
      const [result] = (await once(worker, 'message', { signal })) as [
        ReadingResult,
      ];
      if ('refusal' in result) throw new FileRefusedError(result.refusal);
      return result.table;
    } catch (error) {
      const { code } = error as NodeJS.ErrnoException;
      if (code !== 'ABORT_ERR' && code !== 'ERR_WORKER_OUT_OF_MEMORY')
        throw error;
      throw new FileRefusedError({
        code: 'too_large',
        message:
          'The file holds too many cells to read. Copy the table alone into a new file.',
      });
    } finally {
      this.reading -= 1;
      void worker.terminate();
    }
  }
}
