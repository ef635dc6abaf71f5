import { ScratchPostgres } from '../support/postgres';
import { main } from '../support/run';
import { killsLoseNothing } from './kills';
import {
  movesToPostgres,
  survivesDatabaseRestart,
  twoServersAgree,
} from './several-servers';
import { fullDiskIsExplained, setupFaultsAreExplained } from './surroundings';

const GIVE_UP_MS = 10 * 60_000;

/** Breaks things under servers of its own, and checks what is left. */
main(async () => {
  setTimeout(() => {
    console.error('The fault checks did not finish.');
    process.exit(1);
  }, GIVE_UP_MS).unref();

  const postgres = await ScratchPostgres.start();
  for (const check of [
    twoServersAgree,
    survivesDatabaseRestart,
    movesToPostgres,
  ]) {
    console.log(await check(postgres));
  }
  const embedded = [
    killsLoseNothing,
    fullDiskIsExplained,
    setupFaultsAreExplained,
  ];
  await Promise.all(embedded.map(async (check) => console.log(await check())));
});
