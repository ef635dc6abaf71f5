import Wrench from 'lucide-react-native/icons/wrench';
import type { Area } from '../../navigation/area';

declare module '../../navigation/routes' {
  interface Routes {
    Equipment: { show?: 'down' | 'care' | 'expiring' } | undefined;
    EquipmentDetail: { id: string };
    EquipmentForm: { id?: string } | undefined;
    FleetCosts: undefined;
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
  screens: {
    Equipment: { path: 'equipment', load: () => import('./EquipmentScreen') },
    EquipmentForm: {
      path: 'equipment/edit/:id?',
      audience: 'owners',
      load: () => import('./EquipmentFormScreen'),
    },
    FleetCosts: {
      path: 'equipment/costs',
      audience: 'owners',
      load: () => import('./FleetCostsScreen'),
    },
    ReportFault: {
      path: 'equipment/report',
      load: () => import('./ReportFaultScreen'),
    },
    EquipmentDetail: {
      path: 'equipment/:id',
      load: () => import('./EquipmentDetailScreen'),
    },
  },
};
