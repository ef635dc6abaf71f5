import { useSession } from '../auth/session';
import { pageOrigin } from '../device/page';

/** Without a trailing slash; empty on a phone that has not been told one. */
export function serverUrl(): string {
  return (
    useSession.getState().typedServerUrl ??
    process.env.EXPO_PUBLIC_SERVER_URL ??
    pageOrigin ??
    ''
  );
}
