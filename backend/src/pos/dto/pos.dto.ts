import {
  MERCHANT_ID_RULE,
  POS_REGIONS,
  POS_TOKEN_RULE,
  type LinkPos,
  type PosRegion,
} from '@coffee-cart/core/contracts/pos';
import { field, Problem } from '../../common/field';
import { OneOf } from '../../common/fields';

const Pasted = (rule: { value: RegExp; message: string }): PropertyDecorator =>
  field({ type: String, pattern: rule.value.source }, {}, (raw) =>
    typeof raw === 'string' && rule.value.test(raw.trim())
      ? raw.trim()
      : new Problem(rule.message),
  );

export class LinkPosDto implements LinkPos {
  @OneOf(POS_REGIONS) region!: PosRegion;
  @Pasted(MERCHANT_ID_RULE) merchantId!: string;
  @Pasted(POS_TOKEN_RULE) token!: string;
}
