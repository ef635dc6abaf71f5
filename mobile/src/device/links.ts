import * as Linking from 'expo-linking';

/** Opens the dialer, the mail app or the browser. */
export async function openLink(url: string): Promise<void> {
  await Linking.openURL(url);
}

/** Reports the link that opened the app, and each that arrives later. */
export function watchLinks(onLink: (url: string) => void): () => void {
  const first = Linking.getLinkingURL();
  if (first) onLink(first);
  const links = Linking.addEventListener('url', ({ url }) => onLink(url));
  return () => links.remove();
}

/** Rewrites a browser's address bar. */
export function showPath(_path: string): void {}
