import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { setPageTitle } from '../device/page';

export function usePageTitle(title: string): void {
  useFocusEffect(useCallback(() => setPageTitle(title), [title]));
}
