import type {
  RequestSignIn,
  VerifySignIn,
} from '@coffee-cart/core/contracts/account';
import { field, Problem } from '../../common/field';
import { Email, Line } from '../../common/fields';

// People paste a code with spaces, or type it as 123-456.
const Code = (): PropertyDecorator =>
  field({ type: String, example: '123456' }, { optional: true }, (raw) => {
    const digits = String(raw).replace(/[\s-]/g, '');
    return /^\d{6}$/.test(digits) ? digits : new Problem('Must be six digits.');
  });

export class RequestSignInDto implements RequestSignIn {
  @Email() email!: string;
}

export class VerifySignInDto implements VerifySignIn {
  @Email({ optional: true }) email?: string;
  @Code() code?: string;
  @Line({ optional: true }) linkToken?: string;
}
