import type { Area } from '../../navigation/area';

declare module '../../navigation/routes' {
  interface Routes {
    Camera: undefined;
  }
}

export const cameraArea: Area = {
  audience: 'staff',
  screens: {},
};
