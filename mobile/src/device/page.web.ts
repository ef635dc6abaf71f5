import interUrl from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';

export const pageOrigin: string | null = window.location.origin;

export function restartApp(): void {
  window.location.reload();
}

export function setPageTitle(title: string): void {
  document.title = `${title} · Coffee Cart`;
}

/** Leaves the focus alone when it is already on a field, a slot or a dialog. */
export function focusContent(): void {
  const focused = document.activeElement;
  if (
    focused?.closest('main, [aria-modal]') &&
    focused.getClientRects().length > 0
  )
    return;
  document.querySelector('main')?.focus({ preventScroll: true });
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
  // The shared code arrives while a sign-in code is typed, and only then does
  // the offline copy of the whole app take up the connection.
  loadSharedCode().then(keepOfflineCopy).catch(console.warn);
}

async function keepOfflineCopy(): Promise<void> {
  // Browsers offer service workers only over https and on localhost.
  if (__DEV__ || !window.isSecureContext) return;
  await navigator.serviceWorker.register('/app/sw.js', { scope: '/app' });
}

let sharedCode: Promise<void> | undefined;

/**
 * Loads the code that lazy screens share, which the build takes out of the
 * page because signing in needs none of it. The dev server leaves it in.
 */
export function loadSharedCode(): Promise<void> {
  return (sharedCode ??= new Promise((resolve, reject) => {
    const src = document.querySelector<HTMLMetaElement>(
      'meta[name="shared-code"]',
    )?.content;
    if (!src) return resolve();
    const script = Object.assign(document.createElement('script'), { src });
    script.onload = () => resolve();
    script.onerror = () => {
      sharedCode = undefined;
      reject(new Error('The app could not be loaded. Check your connection.'));
    };
    document.head.append(script);
  }));
}
