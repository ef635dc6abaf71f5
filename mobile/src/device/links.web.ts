export async function openLink(url: string): Promise<void> {
  window.open(url, /^(tel|mailto):/.test(url) ? '_self' : '_blank', 'noopener');
}

export function watchLinks(onLink: (url: string) => void): () => void {
  const report = (): void => onLink(window.location.href);
  report();
  window.addEventListener('hashchange', report);
  return () => window.removeEventListener('hashchange', report);
}

export function showPath(path: string): void {
  window.history.replaceState(null, '', path);
}
