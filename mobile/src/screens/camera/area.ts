import type { Area } from '../../navigation/area';

declare module '../../navigation/routes' {
  interface Routes {
    Camera: undefined;
    Scan: undefined;
  }
}

export const cameraArea: Area = {
  audience: 'staff',
  screens: {
    Camera: { path: 'camera', load: () => import('./CameraScreen') },
    Scan: { path: 'scan', load: () => import('./ScanScreen') },
  },
};
