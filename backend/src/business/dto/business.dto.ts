import type {
  CreateBusiness,
  UpdateBusiness,
} from '@coffee-cart/core/contracts/account';
import { isTimeZone } from 'class-validator';
import { field, Problem, type FieldOptions } from '../../common/field';
import { Amount, Flag, Integer, Line } from '../../common/fields';

const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

const TimeZone = (options: FieldOptions = {}): PropertyDecorator =>
  field({ type: String, example: 'America/Chicago' }, options, (raw) =>
    typeof raw === 'string' && raw.trim() && isTimeZone(raw.trim())
      ? raw.trim()
      : new Problem('Must be a time zone, as America/Chicago.'),
  );

const Currency = (options: FieldOptions = {}): PropertyDecorator =>
  field({ type: String, example: 'USD' }, options, (raw) => {
    const code = typeof raw === 'string' ? raw.trim().toUpperCase() : '';
    return CURRENCIES.has(code)
      ? code
      : new Problem('Must be a currency code, as USD.');
  });

const optional = true;

export class CreateBusinessDto implements CreateBusiness {
  @Line() name!: string;
  @TimeZone() timeZone!: string;
  @Currency() currency!: string;
  @Line({ optional, blank: true }) ownerName?: string;
}

export class UpdateBusinessDto implements UpdateBusiness {
  @Line({ optional }) name?: string;
  @TimeZone({ optional }) timeZone?: string;
  @Currency({ optional }) currency?: string;
  @Integer({ optional, min: 0, max: 365 }) expiryWarnDays?: number;
  @Amount({ optional, max: '99.9' }) targetMarginPercent?: string;
  @Flag({ optional }) pricesIncludeTax?: boolean;
  @Amount({ optional, max: '100' }) taxPercent?: string;
  @Amount({ optional, positive: true }) priceStep?: string;
}

export class UpdateSelfDto {
  @Line({ optional }) name?: string;
  @Line({ nullable: true, max: 40 }) phone?: string | null;
}
