import type { ReactElement } from 'react';
import type { Editing, MachineSheetProps } from '../editing';
import { ClaimSheet } from './ClaimSheet';
import { CoverSheet } from './CoverSheet';
import { FaultSheet } from './FaultSheet';
import { LogSheet } from './LogSheet';
import { RepairSheet } from './RepairSheet';
import { ScheduleSheet } from './ScheduleSheet';
import { StatusSheet } from './StatusSheet';

export function EditingSheet({
  editing,
  ...props
}: MachineSheetProps & { editing: Editing }): ReactElement {
  switch (editing.sheet) {
    case 'status':
      return <StatusSheet {...props} status={editing.status} />;
    case 'log':
      return (
        <LogSheet {...props} log={editing.log} schedule={editing.schedule} />
      );
    case 'repair':
      return <RepairSheet {...props} />;
    case 'cover':
      return <CoverSheet {...props} cover={editing.cover} />;
    case 'schedule':
      return <ScheduleSheet {...props} schedule={editing.schedule} />;
    case 'fault':
      return <FaultSheet {...props} fault={editing.fault} />;
    case 'claim':
      return <ClaimSheet {...props} fault={editing.fault} />;
  }
}
