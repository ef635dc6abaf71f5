import type { ChecklistKind } from '@coffee-cart/core/contracts/checklists';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { Icon } from '../../components/icon';
import type { Tone } from '../../theme';

export const KINDS: Record<
  ChecklistKind,
  { label: string; icon: Icon; tone: Tone }
> = {
  open: { label: 'Opening', icon: Sunrise, tone: 'orange' },
  close: { label: 'Closing', icon: Sunset, tone: 'purple' },
};
