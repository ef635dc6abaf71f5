import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Suspense, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { restartApp } from '../device/page';
import { EmptyState } from './EmptyState';
import { Loading } from './Loading';

function Crash({ error }: FallbackProps): ReactElement {
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title="Something went wrong"
      message={`Your saved and waiting changes are safe. (${String(error)})`}
      action={{ label: 'Reload', onPress: restartApp }}
    />
  );
}

/** A spinner while lazy code loads, and a way out when a child throws. */
export function Boundary({ children }: { children: ReactNode }): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={Crash}>
      <Suspense fallback={<Loading />}>{children}</Suspense>
    </ErrorBoundary>
  );
}
