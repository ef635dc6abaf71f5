import {
  MOST_UNIT_SIZES,
  type AddItemPrice,
  type AdjustStock,
  type CountStock,
  type CreateInventoryItem,
  type UpdateInventoryItem,
} from '@coffee-cart/core/contracts/inventory';
import { QueuedDto } from '../../common/dto';
import {
  Amount,
  ChangesTo,
  Day,
  Flag,
  Id,
  Line,
  Nested,
} from '../../common/fields';
import { Density, PackDto, UnitName, UnitSizeDto } from './measures.dto';

export class CreateInventoryItemDto implements CreateInventoryItem {
  @Line() name!: string;
  @Line({ optional: true, blank: true }) category?: string;
  @UnitName({ optional: true }) unit?: string;
  @Amount({ optional: true }) quantity?: string;
  @Amount({ optional: true }) reorderLevel?: string;
  @Amount({ optional: true, positive: true }) adjustStep?: string;
  @Density() densityGPerMl?: string | null;
  @Nested(UnitSizeDto, { optional: true, list: MOST_UNIT_SIZES })
  unitSizes?: UnitSizeDto[];
  @Amount({ optional: true, min: '1', max: '100' }) yieldPercent?: string;
  @Flag({ optional: true }) isPackaging?: boolean;
  @Id({ nullable: true }) vendorId?: string | null;
  @Amount({ nullable: true }) unitCost?: string | null;
  @Nested(PackDto, { nullable: true }) pack?: PackDto | null;
  @Day({ optional: true }) priceDate?: string;
}

export class UpdateInventoryItemDto
  extends ChangesTo(CreateInventoryItemDto)
  implements UpdateInventoryItem {}

export class AdjustStockDto extends QueuedDto implements AdjustStock {
  @Amount({ signed: true }) delta!: string;
  @UnitName({ optional: true }) unit?: string;
}

export class CountStockDto implements CountStock {
  @Amount() quantity!: string;
  @UnitName({ optional: true }) unit?: string;
}

export class AddItemPriceDto implements AddItemPrice {
  @Nested(PackDto) pack!: PackDto;
  @Day({ optional: true }) date?: string;
  @Id({ nullable: true }) vendorId?: string | null;
}
