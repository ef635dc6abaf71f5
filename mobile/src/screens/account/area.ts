import type { Area } from '../../navigation/area';

declare module '../../navigation/routes' {
  interface Routes {
    Account: undefined;
    Profile: undefined;
    Settings: undefined;
    BusinessProfile: undefined;
  }
}

export const accountArea: Area = {
  audience: 'staff',
  screens: {
    Account: { path: 'account', load: () => import('./AccountScreen') },
    Profile: { path: 'account/details', load: () => import('./ProfileScreen') },
    Settings: {
      path: 'settings',
      audience: 'owners',
      load: () => import('./SettingsScreen'),
    },
    BusinessProfile: {
      path: 'settings/business',
      audience: 'owners',
      load: () => import('./BusinessProfileScreen'),
    },
  },
};
