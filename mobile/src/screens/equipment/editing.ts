import type {
  EquipmentDetail,
  EquipmentStatus,
  Fault,
} from '@coffee-cart/core/contracts/equipment';
import type {
  CareSchedule,
  MaintenanceLog,
} from '@coffee-cart/core/contracts/maintenance';
import type { Cover } from '@coffee-cart/core/contracts/warranty';

/** What the open sheet edits. Without a record, it adds one. */
export type Editing =
  | { sheet: 'status'; status: EquipmentStatus }
  | { sheet: 'log'; log?: MaintenanceLog; schedule?: CareSchedule }
  | { sheet: 'repair' }
  | { sheet: 'cover'; cover?: Cover }
  | { sheet: 'schedule'; schedule?: CareSchedule }
  | { sheet: 'fault' | 'claim'; fault: Fault };

/** What each part of a machine's screen takes. */
export interface MachineProps {
  machine: EquipmentDetail;
  edit: (editing: Editing) => void;
}

export interface MachineSheetProps {
  machine: EquipmentDetail;
  onClose: () => void;
}
