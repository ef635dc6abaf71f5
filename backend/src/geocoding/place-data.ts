import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { workerEntry } from '../common/worker-entry';

/** Lines of tab-separated text, which take little memory. */
export interface PlaceData {
  /** Name, country, region, population, latitude, longitude. */
  towns: string;
  /** ZIP, town, state, latitude, longitude. */
  zips: string;
}

/**
 * Loading the packages blocks for a second and keeps 190 MB for good, so a
 * child process does it and takes that memory away when it ends.
 */
export async function readPlaceData(): Promise<PlaceData> {
  const { file, execArgv } = workerEntry('geocoding/place-data.worker');
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [...execArgv, file],
    { maxBuffer: Infinity },
  );
  return JSON.parse(stdout);
}
