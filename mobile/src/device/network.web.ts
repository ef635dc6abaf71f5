export function watchNetwork(
  _healthUrl: string,
  onChange: () => void,
): () => void {
  const watching = new AbortController();
  for (const event of ['online', 'offline']) {
    window.addEventListener(event, () => onChange(), {
      signal: watching.signal,
    });
  }
  if (!navigator.onLine) onChange();
  return () => watching.abort();
}
