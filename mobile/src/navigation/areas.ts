import { accountArea } from '../screens/account/area';
import { cameraArea } from '../screens/camera/area';
import { checklistsArea } from '../screens/checklists/area';
import { dailyLogArea } from '../screens/daily-log/area';
import { documentsArea } from '../screens/documents/area';
import { equipmentArea } from '../screens/equipment/area';
import { eventsArea } from '../screens/events/area';
import { homeArea } from '../screens/home/area';
import { importsArea } from '../screens/imports/area';
import { kitchenArea } from '../screens/kitchen/area';
import { menuArea } from '../screens/menu/area';
import { notesArea } from '../screens/notes/area';
import { printArea } from '../screens/print/area';
import { receiptsArea } from '../screens/receipts/area';
import { reportsArea } from '../screens/reports/area';
import { stockArea } from '../screens/stock/area';
import { teamArea } from '../screens/team/area';
import { vendorsArea } from '../screens/vendors/area';
import type { Area } from './area';

/** In the order of the shortcut grid and the sidebar. */
export const AREAS: readonly Area[] = [
  homeArea,
  accountArea,
  equipmentArea,
  menuArea,
  stockArea,
  checklistsArea,
  dailyLogArea,
  kitchenArea,
  eventsArea,
  teamArea,
  vendorsArea,
  receiptsArea,
  documentsArea,
  reportsArea,
  notesArea,
  importsArea,
  cameraArea,
  printArea,
];
