import type { Area } from '../../navigation/area';

declare module '../../navigation/routes' {
  interface Routes {
    Home: undefined;
    Today: undefined;
  }
}

export const homeArea: Area = {
  audience: 'staff',
  screens: {
    Home: { path: '', load: () => import('./HomeScreen') },
    Today: { path: 'today', load: () => import('./TodayScreen') },
    NotFound: { path: '*', load: () => import('./NotFoundScreen') },
  },
};
