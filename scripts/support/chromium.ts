import { findOnPath } from './files';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function chromiumOptions(): { executablePath: string; args: string[] } {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.map((name) => findOnPath(name)).find(Boolean);
  if (!executablePath) {
    throw new Error('This needs Chromium. Install it, or set CHROMIUM_PATH.');
  }
  return {
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
    ],
  };
}
