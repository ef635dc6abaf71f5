import { basename, extname, join } from 'node:path';
import { CODE_DIR } from '../paths';

export interface WorkerEntry {
  file: string;
  execArgv: string[];
}

/**
 * What `fork` or `new Worker` needs to run a `*.worker.ts` file, given its
 * path below src/ without the extension. The build bundles each one apart.
 */
export function workerEntry(path: `${string}.worker`): WorkerEntry {
  return extname(__filename) === '.ts'
    ? { file: join(CODE_DIR, `${path}.ts`), execArgv: ['-r', 'tsx/cjs'] }
    : { file: join(CODE_DIR, `${basename(path)}.js`), execArgv: [] };
}
