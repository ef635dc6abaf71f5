import {
  CLAIM_STATES,
  COVER_KINDS,
  type ClaimState,
  type CoverKind,
  type SaveClaim,
  type SaveCover,
} from '@coffee-cart/core/contracts/warranty';
import type { CalendarDate } from '@coffee-cart/core/dates';
import type { Decimal } from '@coffee-cart/core/numbers';
import { Amount, Day, Flag, Line, OneOf, Prose } from '../../common/fields';
import { Months } from './equipment.dto';

export class SaveCoverDto implements SaveCover {
  @OneOf(COVER_KINDS, { optional: true }) kind?: CoverKind;
  @Line({ nullable: true }) provider?: string | null;
  @Prose({ nullable: true }) terms?: string | null;
  @Day({ nullable: true }) startDate?: CalendarDate | null;
  @Day({ nullable: true }) endDate?: CalendarDate | null;
  @Months() lengthMonths?: number | null;
  @Flag({ optional: true }) lifetime?: boolean;
}

export class SaveClaimDto implements SaveClaim {
  @Line({ nullable: true }) reference?: string | null;
  @OneOf(CLAIM_STATES, { optional: true }) state?: ClaimState;
  @Amount({ nullable: true }) amountRecovered?: Decimal | null;
}
