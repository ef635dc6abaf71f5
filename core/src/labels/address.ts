const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const LABEL = new RegExp(`^https?://\\S+/app/equipment/(${UUID})/?$`, 'i');

/** What a label's code holds: the machine's page, which any camera can open. */
export function labelAddress(publicUrl: string, equipmentId: string): string {
  return `${publicUrl.replace(/\/+$/, '')}/app/equipment/${equipmentId}`;
}

/**
 * The machine that a scanned code names. The host is ignored and never
 * visited, so labels keep working in the app after the server moves.
 */
export function readLabel(scanned: string): string | null {
  return LABEL.exec(scanned.trim())?.[1]?.toLowerCase() ?? null;
}

/** True for an address that works only on the server's own machine. */
export function isLoopback(publicUrl: string): boolean {
  return /^https?:\/\/(localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])([:/]|$)/i.test(
    publicUrl,
  );
}
