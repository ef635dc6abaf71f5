import { useEffect } from 'react';

/** By form control: the names of the fields on screen that can show an error. */
const shown = new WeakMap<object, string[]>();

export function useShownField(control: object, name: string): void {
  useEffect(() => {
    const names = shown.get(control) ?? [];
    shown.set(control, names);
    names.push(name);
    return () => void names.splice(names.indexOf(name), 1);
  }, [control, name]);
}

export function shownFields(control: object): readonly string[] {
  return shown.get(control) ?? [];
}
