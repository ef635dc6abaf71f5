import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { focusContent, setPageTitle } from '../device/page';

/** Names the page, and starts the keyboard in it, when its screen is shown. */
export function usePageTitle(title: string): void {
  useFocusEffect(useCallback(() => setPageTitle(title), [title]));
  useFocusEffect(focusContent);
}
