import Camera from 'lucide-react-native/icons/camera';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import Package from 'lucide-react-native/icons/package';
import User from 'lucide-react-native/icons/user';
import type { Icon } from '../components/icon';
import type { TabName } from './routes';

export const SLOT_ICONS: Record<TabName, Icon> = {
  Home: House,
  Today: ClipboardList,
  Camera,
  Stock: Package,
  Account: User,
};

export const withCount = (label: string, count: number): string =>
  count > 0 ? `${label}, ${count} to do` : label;
