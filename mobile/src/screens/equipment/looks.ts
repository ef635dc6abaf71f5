import type {
  Equipment,
  EquipmentStatus,
} from '@coffee-cart/core/contracts/equipment';
import type { WarrantyState } from '@coffee-cart/core/contracts/warranty';
import type { DueState } from '@coffee-cart/core/equipment';
import { fold } from '@coffee-cart/core/text';
import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hammer from 'lucide-react-native/icons/hammer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Icon } from '../../components/icon';
import type { Option } from '../../components/option';
import type { Tone } from '../../theme';

export const STATUS_TONES: Record<EquipmentStatus, Tone> = {
  active: 'success',
  needs_repair: 'danger',
  in_repair: 'orange',
  retired: 'muted',
};

export const WARRANTY_TONES: Record<WarrantyState, Tone> = {
  none: 'muted',
  active: 'success',
  expiring: 'warning',
  expired: 'muted',
};

export const DUE_TONES: Record<DueState, Tone> = {
  overdue: 'danger',
  due: 'warning',
  upcoming: 'muted',
};

export function optionsOf<T extends string>(
  labels: Record<T, string>,
): Option<T>[] {
  return (Object.keys(labels) as T[]).map((value) => ({
    value,
    label: labels[value],
  }));
}

/** Joins the parts that are known. */
export function line(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function describeMachine({ make, model, location }: Equipment): string {
  return line([make, model].filter(Boolean).join(' '), location);
}

/** The words already in use for a field, each once however it was spelled. */
export function wordsInUse(
  machines: readonly Equipment[],
  field: 'category' | 'location',
): Option[] {
  const words = machines.flatMap((machine) => machine[field] ?? []);
  return [...new Map(words.map((word) => [fold(word), word])).values()]
    .sort((a, b) => a.localeCompare(b))
    .map((word) => ({ value: word, label: word }));
}

export const STATUS_ICONS: Record<EquipmentStatus, Icon> = {
  active: CircleCheck,
  needs_repair: TriangleAlert,
  in_repair: Hammer,
  retired: Archive,
};
