import { MOST_UNIT_SIZES } from '@coffee-cart/core/contracts/inventory';
import {
  MENU_LIMITS,
  type CreateBatch,
  type CreateMenuItem,
  type CreateMenuOption,
  type LineInput,
  type SizeInput,
  type Source,
  type Swap,
  type TrialPrice,
  type UpdateBatch,
  type UpdateMenuItem,
  type UpdateMenuOption,
  type WhatIf,
} from '@coffee-cart/core/contracts/menu';
import { PageQuery } from '../../common/dto';
import {
  Amount,
  ChangesTo,
  Flag,
  Id,
  Integer,
  Line,
  Nested,
  Prose,
} from '../../common/fields';
import {
  Density,
  PackDto,
  UnitName,
  UnitSizeDto,
} from '../../inventory/dto/measures.dto';

const optional = true;
const nullable = true;

const Version = (): PropertyDecorator =>
  Integer({ optional, min: 1, max: 2 ** 31 - 1 });

class SourceDto implements Source {
  @Id({ nullable }) inventoryItemId?: string | null;
  @Id({ nullable }) batchId?: string | null;
  /** Ignored, so that a line from a reply can be sent back as it is. */
  @Line({ optional, blank: true }) name?: string;
}

class LineDto extends SourceDto implements LineInput {
  @Amount({ positive: true }) quantity!: string;
  @UnitName({ optional }) unit?: string;
}

const Lines = (): PropertyDecorator =>
  Nested(LineDto, { optional, list: MENU_LIMITS.lines });

class SizeDto implements SizeInput {
  @Line({ optional, blank: true }) name?: string;
  @Amount({ optional }) price?: string;
  @Lines() lines?: LineDto[];
}

export class CreateMenuItemDto implements CreateMenuItem {
  @Line() name!: string;
  @Line({ optional, blank: true }) category?: string;
  @Prose({ optional }) method?: string;
  @Amount({ optional }) price?: string;
  @Lines() lines?: LineDto[];
  @Nested(SizeDto, { optional, list: MENU_LIMITS.sizes }) sizes?: SizeDto[];
  @Id({ optional, list: MENU_LIMITS.options }) optionIds?: string[];
  @Amount({ nullable, max: MENU_LIMITS.targetPercent }) targetMarginPercent?:
    string | null;
}

export class UpdateMenuItemDto
  extends ChangesTo(CreateMenuItemDto)
  implements UpdateMenuItem
{
  @Flag({ optional }) archived?: boolean;
  @Version() version?: number;
}

export class CreateBatchDto implements CreateBatch {
  @Line() name!: string;
  @Amount({ optional, positive: true }) yieldQuantity?: string;
  @UnitName({ optional }) yieldUnit?: string;
  @Density() densityGPerMl?: string | null;
  @Nested(UnitSizeDto, { optional, list: MOST_UNIT_SIZES })
  unitSizes?: UnitSizeDto[];
  @Prose({ optional }) method?: string;
  @Lines() lines?: LineDto[];
}

export class UpdateBatchDto
  extends ChangesTo(CreateBatchDto)
  implements UpdateBatch
{
  @Flag({ optional }) archived?: boolean;
  @Version() version?: number;
}

class SwapDto implements Swap {
  @Nested(SourceDto) from!: SourceDto;
  @Nested(SourceDto) to!: SourceDto;
}

export class CreateMenuOptionDto implements CreateMenuOption {
  @Line() name!: string;
  @Amount({ optional }) upcharge?: string;
  @Nested(SwapDto, { nullable }) swap?: SwapDto | null;
  @Lines() lines?: LineDto[];
}

export class UpdateMenuOptionDto
  extends ChangesTo(CreateMenuOptionDto)
  implements UpdateMenuOption
{
  @Version() version?: number;
}

class TrialPriceDto implements TrialPrice {
  @Id() inventoryItemId!: string;
  @Nested(PackDto, { optional }) pack?: PackDto;
  @Amount({ optional, min: '-100' }) percent?: string;
}

export class WhatIfDto implements WhatIf {
  @Nested(TrialPriceDto, { list: MENU_LIMITS.whatIfPrices })
  prices!: TrialPriceDto[];
}

export class RecipesQuery extends PageQuery {
  @Flag({ optional }) includeArchived?: boolean;
}
