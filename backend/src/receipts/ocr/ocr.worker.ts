import sharp from 'sharp';
import { parseReceipt } from '../parser/parse-receipt';
import type { ReadRequest } from '../receipt-reader';
import { loadModels } from './models';
import { readPage } from './read-page';

// No photo is read twice.
sharp.cache(false);

const models = loadModels();

process.on('message', async ({ photo, ...hints }: ReadRequest) => {
  process.send?.(parseReceipt(await readPage(await models, photo), hints));
});
process.on('disconnect', () => process.exit());

// After a failure the runtime cannot be trusted; the server starts another.
process.on('unhandledRejection', (error) => {
  console.error(`The receipt reader failed. ${error}`);
  process.exit(1);
});
