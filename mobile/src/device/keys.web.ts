import { useEffect, useEffectEvent } from 'react';

export function useKeys(handlers: Record<string, () => void>): void {
  const press = useEffectEvent(({ key }: KeyboardEvent) => handlers[key]?.());
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => press(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
}
