import { ScratchPostgres } from './support/postgres';
import { main, runNode } from './support/run';

/** The API suite again, on TEST_DATABASE_URL or a throwaway PostgreSQL. */
main(async () => {
  const TEST_DATABASE_URL =
    process.env.TEST_DATABASE_URL ??
    (await (await ScratchPostgres.start()).newDatabase());
  runNode(
    [
      '--experimental-vm-modules',
      require.resolve('jest/bin/jest'),
      ...process.argv.slice(2),
      '--selectProjects',
      'backend',
    ],
    { environment: { TEST_DATABASE_URL } },
  );
});
