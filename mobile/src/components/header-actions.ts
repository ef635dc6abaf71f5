import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { HeaderAction } from './Header';

const MAIN = { showLabel: true, needsConnection: true };

export const addAction = (onPress: () => void): HeaderAction => ({
  ...MAIN,
  label: 'Add',
  icon: Plus,
  onPress,
});

export const editAction = (onPress: () => void): HeaderAction => ({
  ...MAIN,
  label: 'Edit',
  icon: Pencil,
  onPress,
});
