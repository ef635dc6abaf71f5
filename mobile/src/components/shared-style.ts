import { StyleSheet, type TextStyle } from 'react-native';

const registered = new Map<string, TextStyle>();

/**
 * For a style built from a few theme values. Each is registered once, so the
 * web gives it a class instead of working it out again on every render.
 */
export function sharedStyle<Style extends TextStyle>(style: Style): Style {
  const key = JSON.stringify(style);
  if (!registered.has(key))
    registered.set(key, StyleSheet.create({ style }).style);
  return registered.get(key) as Style;
}
