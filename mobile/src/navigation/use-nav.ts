import {
  CommonActions,
  StackActions,
  useNavigation,
  type NavigationAction,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { isTab, TABS, type Destination } from './routes';

export interface Nav {
  /** Opens a screen on top of this one, or switches to a bottom slot. */
  open: (...to: Destination) => void;
  /** Opens a screen in place of this one, as after creating a record. */
  replace: (...to: Destination) => void;
  /** Closes screens down to that one, or puts it in this one's place. */
  backTo: (...to: Destination) => void;
  back: () => void;
}

export const toTab = (screen: string, params?: object): NavigationAction =>
  StackActions.popTo(TABS, { screen, params });

export function useNav(): Nav {
  const navigation = useNavigation();
  return useMemo(() => {
    const by =
      (action: (name: string, params?: object) => NavigationAction) =>
      (...[name, params]: Destination): void =>
        navigation.dispatch((isTab(name) ? toTab : action)(name, params));
    return {
      open: by((name, params) => CommonActions.navigate(name, params)),
      replace: by(StackActions.replace),
      backTo: by((name, params) => StackActions.popTo(name, params)),
      back: () => navigation.goBack(),
    };
  }, [navigation]);
}
