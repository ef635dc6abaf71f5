import type {
  ImportCounts,
  ImportKind,
} from '@coffee-cart/core/contracts/imports';
import { countOf } from '@coffee-cart/core/text';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Figures } from '../../components/Figures';
import { Screen } from '../../components/Screen';
import { useNav } from '../../navigation/use-nav';
import { IMPORTS, importTitle } from './kinds';

export function Imported({
  kind,
  counts,
}: {
  kind: ImportKind;
  counts: ImportCounts;
}): ReactElement {
  const { replace } = useNav();
  const { noun, seeResult } = IMPORTS[kind];
  return (
    <Screen narrow title={importTitle(kind)}>
      <Card>
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={`${countOf(counts.create + counts.update, noun)} imported`}
        />
        <Figures
          figures={[
            { label: 'Added', value: `${counts.create}` },
            { label: 'Updated', value: `${counts.update}` },
            {
              label: 'Left out',
              value: `${counts.error}`,
              tone: counts.error > 0 ? 'danger' : undefined,
            },
          ]}
        />
        <Button
          label={seeResult.label}
          onPress={() => replace(...seeResult.to)}
        />
        {kind === 'inventory' && (
          <Button
            variant="tinted"
            label={importTitle('menu')}
            onPress={() => replace('Import', { kind: 'menu' })}
          />
        )}
      </Card>
    </Screen>
  );
}
