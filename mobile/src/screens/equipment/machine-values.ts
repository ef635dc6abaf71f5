import type {
  EquipmentDetail,
  EquipmentFinances,
  EquipmentRecord,
  UpdateEquipment,
} from '@coffee-cart/core/contracts/equipment';
import type { Decimal } from '@coffee-cart/core/numbers';
import type { PickedImage } from '../../photos';
import { endOf, termValues, type TermValues } from './TermFields';

export interface MachineValues
  extends
    EquipmentRecord,
    Omit<EquipmentFinances, 'usefulLifeMonths'>,
    TermValues {
  usefulLifeMonths: Decimal | null;
  images: PickedImage[];
}

export function machineValues(machine?: EquipmentDetail): MachineValues {
  return {
    name: machine?.name ?? '',
    category: machine?.category ?? null,
    make: machine?.make ?? null,
    model: machine?.model ?? null,
    serial: machine?.serial ?? null,
    location: machine?.location ?? null,
    notes: machine?.notes ?? null,
    purchaseDate: machine?.purchaseDate ?? null,
    purchasePrice: machine?.purchasePrice ?? null,
    currentValue: machine?.currentValue ?? null,
    usefulLifeMonths: machine?.usefulLifeMonths?.toString() ?? null,
    salvageValue: machine?.salvageValue ?? null,
    vendorId: machine?.vendorId ?? null,
    images: [],
    ...termValues(
      machine?.covers.find(({ isMain }) => isMain),
      'none',
    ),
  };
}

/** The request that saves the `chosen` fields of a form holding `values`. */
export function machineInput(
  chosen: Partial<MachineValues>,
  values: MachineValues,
): UpdateEquipment {
  const { images, term, endDate, months, usefulLifeMonths, ...plain } = chosen;
  const end = endOf(values);
  return {
    ...plain,
    ...(usefulLifeMonths !== undefined && {
      usefulLifeMonths: Number(usefulLifeMonths) || null,
    }),
    ...((term ?? endDate ?? months) && {
      warrantyEnd: end.endDate,
      warrantyMonths: end.lengthMonths,
      warrantyLifetime: end.lifetime,
    }),
  };
}
