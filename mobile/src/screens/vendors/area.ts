import Truck from 'lucide-react-native/icons/truck';
import type { Area } from '../../navigation/area';

declare module '../../navigation/routes' {
  interface Routes {
    Vendors: undefined;
    VendorForm: { id?: string } | undefined;
  }
}

export const vendorsArea: Area = {
  audience: 'owners',
  tile: { title: 'Vendors', icon: Truck, tone: 'teal', route: 'Vendors' },
  screens: {
    Vendors: { path: 'vendors', load: () => import('./VendorsScreen') },
    VendorForm: {
      path: 'vendors/edit/:id?',
      load: () => import('./VendorFormScreen'),
    },
  },
};
