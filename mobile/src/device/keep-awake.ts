import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { AppState } from 'react-native';

// A device may refuse, as a browser does on plain http. Its screen then sleeps.
const ignoreRefusal = (): void => {};

/** Keeps the screen on while `wanted`. */
export function useKeepAwake(wanted: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!wanted) return;
    const hold = (): void =>
      void activateKeepAwakeAsync(tag).catch(ignoreRefusal);
    hold();
    // A browser lets go whenever the tab is hidden.
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') hold();
    });
    return () => {
      returns.remove();
      deactivateKeepAwake(tag).catch(ignoreRefusal);
    };
  }, [wanted, tag]);
}
