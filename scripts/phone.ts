import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { readSettings } from '../backend/src/config/settings';
import {
  EXPO_CLI,
  EXPO_ENVIRONMENT,
  main,
  runNode,
  SERVER_BUNDLE,
} from './support/run';

function localAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal);
  if (!found)
    throw new Error("Join the phone's network first, or set PUBLIC_URL.");
  return found.address;
}

/** The server on the local network, and Expo's QR code pointing a phone at it. */
main(async () => {
  if (existsSync('.env')) process.loadEnvFile();
  const { port } = readSettings(process.env);
  const url = process.env.PUBLIC_URL ?? `http://${localAddress()}:${port}`;
  const server = spawn(process.execPath, [SERVER_BUNDLE, 'start'], {
    env: { HOST: '0.0.0.0', ...process.env, PUBLIC_URL: url },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  try {
    runNode([EXPO_CLI, 'start'], {
      folder: 'mobile',
      environment: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_SERVER_URL: url },
    });
  } finally {
    server.kill();
  }
});
