import type {
  CreateVendor,
  UpdateVendor,
} from '@coffee-cart/core/contracts/vendors';
import { PageQuery } from '../../common/dto';
import { ChangesTo, Email, Flag, Line, Prose } from '../../common/fields';

export class CreateVendorDto implements CreateVendor {
  @Line() name!: string;
  @Line({ nullable: true, max: 40 }) phone?: string | null;
  @Email({ nullable: true }) email?: string | null;
  @Prose({ nullable: true }) notes?: string | null;
}

export class UpdateVendorDto
  extends ChangesTo(CreateVendorDto)
  implements UpdateVendor
{
  @Flag({ optional: true }) archived?: boolean;
}

export class VendorsQuery extends PageQuery {
  @Flag({ optional: true }) includeArchived?: boolean;
}
