import {
  CHECKLIST_KINDS,
  MOST_STEPS,
  type ChecklistKind,
  type SaveChecklistTemplate,
  type TickStep,
} from '@coffee-cart/core/contracts/checklists';
import { QueuedDto } from '../../common/dto';
import { ChangesTo, Day, Flag, Line, OneOf } from '../../common/fields';

export class CreateChecklistDto implements SaveChecklistTemplate {
  @OneOf(CHECKLIST_KINDS) kind!: ChecklistKind;
  @Line() name!: string;
  @Line({ list: MOST_STEPS }) steps!: string[];
}

export class UpdateChecklistDto extends ChangesTo(CreateChecklistDto) {}

export class TickStepDto extends QueuedDto implements TickStep {
  @Line() step!: string;
  @Flag() checked!: boolean;
  @Day({ optional: true }) date?: string;
}

export class RunsQuery {
  @Day({ optional: true }) date?: string;
}
