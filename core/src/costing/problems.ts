import type { CostProblem } from '../contracts/menu';
import { describeMissing } from '../units';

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
      return `${name} needs ${describeMissing({ missing: 'size', unit: problem.unit })}`;
    case 'loop':
      return `${name} contains itself`;
    case 'not_found':
      return 'An ingredient no longer exists';
  }
}
