import Receipt from 'lucide-react-native/icons/receipt';
import type { Area } from '../../navigation/area';

declare module '../../navigation/routes' {
  interface Routes {
    Receipts: undefined;
    ReceiptCapture: undefined;
    Receipt: { id: string };
  }
}

export const receiptsArea: Area = {
  audience: 'owners',
  tile: {
    title: 'Receipts',
    icon: Receipt,
    tone: 'success',
    route: 'Receipts',
  },
  screens: {},
};
