import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { Loading } from './Loading';

export type Deferred<Props> = ComponentType<Props> & {
  /** Fetches the code ahead of time. */
  preload: () => Promise<void>;
};

/**
 * A component whose code is fetched on first use. React's `lazy` would hold
 * its spinner for 300 ms, however soon the code came.
 */
export function deferred<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
  fallback: ReactNode = <Loading />,
): Deferred<Props> {
  let Loaded: ComponentType<Props> | undefined;
  const preload = async (): Promise<void> => {
    Loaded ??= (await load()).default;
  };

  function Placeholder(props: Props): ReactNode {
    const [state, setState] = useState({ Loaded });
    useEffect(() => {
      if (state.Loaded) return;
      preload().then(
        () => setState({ Loaded }),
        // Thrown from an update, it reaches the nearest boundary.
        (error: unknown) =>
          setState(() => {
            throw error;
          }),
      );
    }, [state.Loaded]);
    return state.Loaded ? <state.Loaded {...props} /> : fallback;
  }
  return Object.assign(Placeholder, { preload });
}
