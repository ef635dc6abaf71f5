import {
  DOCUMENT_TYPES,
  type CreateDocument,
  type DocumentType,
  type UpdateDocument,
} from '@coffee-cart/core/contracts/documents';
import type { CalendarDate } from '@coffee-cart/core/dates';
import { ChangesTo, Day, Line, OneOf } from '../../common/fields';

export class CreateDocumentDto implements CreateDocument {
  @Line() title!: string;
  @OneOf(DOCUMENT_TYPES, { optional: true }) type?: DocumentType;
  @Line({ nullable: true }) issuer?: string | null;
  @Day({ nullable: true }) issueDate?: CalendarDate | null;
  @Day({ nullable: true }) expiryDate?: CalendarDate | null;
}

export class UpdateDocumentDto
  extends ChangesTo(CreateDocumentDto)
  implements UpdateDocument {}
