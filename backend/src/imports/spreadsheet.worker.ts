import { parentPort, workerData } from 'node:worker_threads';
import type {
  ImportChoices,
  ImportKind,
} from '@coffee-cart/core/contracts/imports';
import { LAYOUTS } from './columns';
import { Refusal } from './reading/sheet';
import { readTable, type Table } from './reading/table';

export interface ReadingJob {
  kind: ImportKind;
  bytes: Uint8Array;
  choices: ImportChoices;
}

export type ReadingResult =
  { table: Table } | { refusal: Pick<Refusal, 'code' | 'message'> };

async function read({
  kind,
  bytes,
  choices,
}: ReadingJob): Promise<ReadingResult> {
  try {
    return {
      table: await readTable(LAYOUTS[kind], Buffer.from(bytes), choices),
    };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: { code: error.code, message: error.message } };
  }
}

void read(workerData).then((result) => parentPort?.postMessage(result));
