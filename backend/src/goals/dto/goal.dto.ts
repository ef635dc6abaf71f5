import type { CreateGoal, UpdateGoal } from '@coffee-cart/core/contracts/goals';
import { ChangesTo, Day, Flag, Integer, Line } from '../../common/fields';

export class CreateGoalDto implements CreateGoal {
  @Line() title!: string;
  @Day({ nullable: true }) targetDate?: string | null;
  @Integer({ optional: true, min: 0, max: 100 }) progress?: number;
  @Flag({ optional: true }) done?: boolean;
}

export class UpdateGoalDto
  extends ChangesTo(CreateGoalDto)
  implements UpdateGoal {}
