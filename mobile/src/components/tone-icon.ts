import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Tone } from '../theme';
import type { Icon } from './icon';

export const TONE_ICONS: Partial<Record<Tone, Icon>> = {
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};
