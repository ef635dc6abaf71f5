import Wrench from 'lucide-react-native/icons/wrench';
import type { Area } from '../../navigation/area';

declare module '../../navigation/routes' {
  interface Routes {
    Equipment: { show?: 'down' | 'care' | 'expiring' } | undefined;
    EquipmentDetail: { id: string };
    EquipmentForm: { id?: string } | undefined;
    ReportFault: { equipmentId?: string } | undefined;
  }
}

export const equipmentArea: Area = {
  audience: 'staff',
  tile: {
    title: 'Equipment',
    icon: Wrench,
    tone: 'primary',
    route: 'Equipment',
  },
  screens: {},
};
