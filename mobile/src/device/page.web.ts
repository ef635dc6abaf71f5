import interUrl from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';

export const pageOrigin: string | null = window.location.origin;

export function restartApp(): void {
  window.location.reload();
}

export function setPageTitle(title: string): void {
  document.title = `${title} · Coffee Cart`;
}

export function guardPage(): () => void {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}

export function preparePage(): void {
  document.fonts.add(
    new FontFace('Inter', `url(${interUrl})`, {
      weight: '100 900',
      display: 'swap',
    }),
  );
  // Browsers offer service workers only over https and on localhost.
  if (!__DEV__ && window.isSecureContext) {
    navigator.serviceWorker?.register('/app/sw.js').catch(console.warn);
  }
}
