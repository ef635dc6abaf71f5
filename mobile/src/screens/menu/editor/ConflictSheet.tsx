import type { MenuOption } from '@coffee-cart/core/contracts/menu';
import type { ReactElement } from 'react';
import { useMoney } from '../../../auth/account';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Sheet } from '../../../components/Sheet';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { findById } from '../use-recipe-book';
import type { Conflict } from './use-recipe-form';

interface Props {
  conflict: Conflict;
  options: readonly MenuOption[];
}

/** Both versions of a recipe, until the person chooses between them. */
export function ConflictSheet({ conflict, options }: Props): ReactElement {
  const words = {
    ...useMoney(),
    optionName: (id: string) => findById(options, id)?.name ?? 'an option',
  };
  const theirs = conflict.theirs(words);
  const mine = conflict.mine(words);
  return (
    <Sheet
      title="Someone else saved first"
      onClose={conflict.dismiss}
      footer={
        <>
          <Button label="Save mine instead" onPress={conflict.keepMine} />
          <Button
            variant="tinted"
            label="Keep theirs"
            onPress={conflict.takeTheirs}
          />
        </>
      }
    >
      <Text tone="muted">
        What differs is in bold. Close this to go on editing yours.
      </Text>
      <Version title="Theirs" facts={theirs} other={mine} />
      <Version title="Yours" facts={mine} other={theirs} />
    </Sheet>
  );
}

function Version({
  title,
  facts,
  other,
}: {
  title: string;
  facts: string[];
  other: string[];
}): ReactElement {
  return (
    <Card title={title}>
      <Stack gap="xs">
        {facts.map((fact, index) =>
          other.includes(fact) ? (
            <Text key={index} variant="small" tone="muted">
              {fact}
            </Text>
          ) : (
            <Text key={index} variant="strong" selectable>
              {fact}
            </Text>
          ),
        )}
      </Stack>
    </Card>
  );
}
