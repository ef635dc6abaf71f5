import { parseReceipt } from '../parser/parse-receipt';
import type { ReadRequest } from '../receipt-reader';
import { loadModels } from './models';
import { readPage } from './read-page';

const models = loadModels();

// A failure ends the process, which the server takes as a failed reading.
process.on('message', async ({ photo, ...hints }: ReadRequest) => {
  process.send?.(parseReceipt(await readPage(await models, photo), hints));
});
process.on('disconnect', () => process.exit());
