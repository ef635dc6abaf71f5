import {
  EQUIPMENT_USES,
  RECEIPT_LIMITS,
  type CreateReceipt,
  type EquipmentUse,
  type LinePack,
  type SaveReceipt,
  type SaveReceiptLine,
} from '@coffee-cart/core/contracts/receipts';
import type { CalendarDate } from '@coffee-cart/core/dates';
import type { Decimal } from '@coffee-cart/core/numbers';
import { PageQuery, QueuedDto } from '../../common/dto';
import {
  Amount,
  Day,
  Flag,
  Id,
  Line,
  Nested,
  OneOf,
} from '../../common/fields';
import { UnitName } from '../../inventory/dto/measures.dto';

export class CreateReceiptDto extends QueuedDto implements CreateReceipt {
  @Day({ optional: true }) date?: CalendarDate;
  @Id({ nullable: true }) vendorId?: string | null;
}

class LinePackDto implements LinePack {
  @Amount({ positive: true }) quantity!: Decimal;
  @UnitName() unit!: string;
}

class ReceiptLineDto implements SaveReceiptLine {
  /** Ignored: it lets a line that was read be sent back as it is. */
  @Id({ optional: true }) id?: string;
  @Line({ optional: true, blank: true }) description?: string;
  @Amount({ optional: true, signed: true }) qty?: Decimal;
  @Amount({ optional: true, signed: true }) unitPrice?: Decimal;
  @Amount({ optional: true, signed: true }) lineTotal?: Decimal;
  @Id({ nullable: true }) inventoryItemId?: string | null;
  @Nested(LinePackDto, { nullable: true }) pack?: LinePackDto | null;
  @Id({ nullable: true }) equipmentId?: string | null;
  @OneOf(EQUIPMENT_USES, { nullable: true }) equipmentUse?: EquipmentUse | null;
}

export class SaveReceiptDto implements SaveReceipt {
  @Day({ optional: true }) date?: CalendarDate;
  @Id({ nullable: true }) vendorId?: string | null;
  @Amount({ nullable: true, signed: true }) subtotal?: Decimal | null;
  @Amount({ nullable: true, signed: true }) tax?: Decimal | null;
  @Amount({ optional: true, signed: true }) total?: Decimal;
  @Flag({ optional: true }) applyToStock?: boolean;
  @Nested(ReceiptLineDto, { optional: true, list: RECEIPT_LIMITS.lines })
  lines?: ReceiptLineDto[];
}

export class ReceiptsQuery extends PageQuery {
  @Id({ optional: true }) equipmentId?: string;
}
