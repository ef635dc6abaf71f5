import type { CreateNote, UpdateNote } from '@coffee-cart/core/contracts/notes';
import { ChangesTo, Flag, Prose } from '../../common/fields';

export class CreateNoteDto implements CreateNote {
  @Prose({ blank: false }) body!: string;
  @Flag({ optional: true }) pinned?: boolean;
}

export class UpdateNoteDto
  extends ChangesTo(CreateNoteDto)
  implements UpdateNote {}
