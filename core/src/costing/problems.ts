import type { CostProblem } from '../contracts/menu';
import { unitLabel } from '../units';

export function describeProblem(problem: CostProblem): string {
  const { name } = problem;
  switch (problem.kind) {
    case 'no_lines':
      return `${name || 'This recipe'} has no ingredients`;
    case 'no_price':
      return `${name} has no price`;
    case 'needs_density':
      return `${name} needs a density to go between weight and volume`;
    case 'needs_size':
      return problem.unit === 'each'
        ? `${name} needs the size of one piece`
        : `${name} needs the size of one ${unitLabel(problem.unit)}`;
    case 'loop':
      return `${name} contains itself`;
    case 'not_found':
      return 'An ingredient no longer exists';
  }
}
