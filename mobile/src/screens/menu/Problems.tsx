import type { CostProblem } from '@coffee-cart/core/contracts/menu';
import { describeProblem } from '@coffee-cart/core/costing';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useNav } from '../../navigation/use-nav';
import { FixItemSheet } from '../stock/FixItemSheet';

/** Why a recipe has no cost, each reason with a way to its fix. */
export function Problems({
  problems,
  onEdit,
}: {
  problems: readonly CostProblem[];
  /** Opens the recipe itself, for a problem that is in no ingredient. */
  onEdit?: () => void;
}): ReactElement | null {
  const { open } = useNav();
  const [fixing, setFixing] = useState<CostProblem | null>(null);
  if (problems.length === 0) return null;

  function fixFor(problem: CostProblem): (() => void) | undefined {
    const { kind, inventoryItemId, batchId } = problem;
    if (kind === 'not_found') return onEdit;
    if (inventoryItemId) return () => setFixing(problem);
    return batchId ? () => open('BatchForm', { id: batchId }) : onEdit;
  }

  return (
    <Notice tone="warning" title="Incomplete">
      {problems.map((problem, index) => {
        const fix = fixFor(problem);
        return (
          <Row key={index}>
            <Text variant="small" style={layout.fill}>
              {describeProblem(problem)}.
            </Text>
            {fix && (
              <Button
                compact
                variant="text"
                label="Fix"
                aria-label={`Fix ${problem.name}`}
                onPress={fix}
              />
            )}
          </Row>
        );
      })}
      {fixing && (
        <FixItemSheet problem={fixing} onClose={() => setFixing(null)} />
      )}
    </Notice>
  );
}
