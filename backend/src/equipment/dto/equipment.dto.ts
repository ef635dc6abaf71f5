import {
  EQUIPMENT_STATUSES,
  MOST_MONTHS,
  type ChangeStatus,
  type CreateEquipment,
  type EquipmentStatus,
  type UpdateEquipment,
} from '@coffee-cart/core/contracts/equipment';
import type { CalendarDate } from '@coffee-cart/core/dates';
import type { Decimal } from '@coffee-cart/core/numbers';
import { IntersectionType } from '@nestjs/swagger';
import { PageQuery } from '../../common/dto';
import {
  Amount,
  ChangesTo,
  Day,
  Flag,
  Id,
  Integer,
  Line,
  OneOf,
  Prose,
} from '../../common/fields';

export const Months = (): PropertyDecorator =>
  Integer({ nullable: true, min: 1, max: MOST_MONTHS });

export class CreateEquipmentDto implements CreateEquipment {
  @Line() name!: string;
  @Line({ nullable: true }) category?: string | null;
  @Line({ nullable: true }) make?: string | null;
  @Line({ nullable: true }) model?: string | null;
  @Line({ nullable: true }) serial?: string | null;
  @Line({ nullable: true }) location?: string | null;
  @Prose({ nullable: true }) notes?: string | null;
  @OneOf(EQUIPMENT_STATUSES, { optional: true }) status?: EquipmentStatus;
  @Day({ nullable: true }) purchaseDate?: CalendarDate | null;
  @Amount({ nullable: true }) purchasePrice?: Decimal | null;
  @Amount({ nullable: true }) currentValue?: Decimal | null;
  @Months() usefulLifeMonths?: number | null;
  @Amount({ nullable: true }) salvageValue?: Decimal | null;
  @Id({ nullable: true }) vendorId?: string | null;
  @Day({ nullable: true }) warrantyEnd?: CalendarDate | null;
  @Months() warrantyMonths?: number | null;
  @Flag({ optional: true }) warrantyLifetime?: boolean;
}

export class UpdateEquipmentDto
  extends ChangesTo(CreateEquipmentDto)
  implements UpdateEquipment {}

export class AsOfQuery {
  @Day({ optional: true }) asOf?: CalendarDate;
}

export class EquipmentQuery extends IntersectionType(PageQuery, AsOfQuery) {}

export class ChangeStatusDto implements ChangeStatus {
  @OneOf(EQUIPMENT_STATUSES) status!: EquipmentStatus;
  @Prose({ optional: true }) reason?: string;
}
