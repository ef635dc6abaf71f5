import { keepBoth } from '@coffee-cart/core/daily-logs';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';

interface Props {
  editorName: string;
  theirs: string;
  mine: string;
  base: string;
  onSettled: (text: string) => void;
}

/** Someone else's words for a field, under the writer's own. */
export function Clash({
  editorName,
  theirs,
  mine,
  base,
  onSettled,
}: Props): ReactElement {
  return (
    <Notice
      tone="warning"
      title={`${editorName} saved this while you were writing`}
    >
      <Text selectable>{theirs || '(Cleared)'}</Text>
      <Row wrap gap="xs">
        <Button
          compact
          label="Keep both"
          onPress={() => onSettled(keepBoth(theirs, mine, base))}
        />
        <Button
          compact
          variant="text"
          label="Keep mine"
          onPress={() => onSettled(mine)}
        />
        <Button
          compact
          variant="text"
          label="Use theirs"
          onPress={() => onSettled(theirs)}
        />
      </Row>
    </Notice>
  );
}
