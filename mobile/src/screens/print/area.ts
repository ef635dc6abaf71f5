import type { Area } from '../../navigation/area';

declare module '../../navigation/routes' {
  interface Routes {
    EquipmentLabels: { equipmentId?: string } | undefined;
  }
}

export const printArea: Area = {
  audience: 'staff',
  screens: {},
};
