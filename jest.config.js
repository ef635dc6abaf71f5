const node = {
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  transform: {
    '\\.ts$': [
      'ts-jest',
      { tsconfig: `${__dirname}/backend/tsconfig.json`, diagnostics: false },
    ],
  },
  setupFiles: [`${__dirname}/core/test/seed-properties.ts`],
};

module.exports = {
  testTimeout: 60_000,
  // Jest spares one core by default, which halves a two-core machine.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
  projects: [
    { ...node, displayName: 'core', rootDir: 'core' },
    {
      ...node,
      displayName: 'backend',
      rootDir: 'backend',
      globalSetup: '<rootDir>/test/global-setup.ts',
    },
  ],
};
