import { AppError } from '../common/errors';

export class StepRemovedError extends AppError {
  constructor(step: string, checklist: string) {
    super(
      409,
      'step_removed',
      `“${step}” is no longer a step of ${checklist}.`,
    );
  }
}
