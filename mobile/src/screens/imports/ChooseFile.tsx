import type { ImportKind } from '@coffee-cart/core/contracts/imports';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { readTemplate } from '../../api/imports';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { IMPORTS, importTitle } from './kinds';
import { useDownload } from './use-download';

interface Props {
  kind: ImportKind;
  onChooseFile: () => void;
}

export function ChooseFile({ kind, onChooseFile }: Props): ReactElement {
  const { summary, icon, tone, tips } = IMPORTS[kind];
  const template = useDownload(`${kind}-template`, () => readTemplate(kind));
  return (
    <Screen narrow title={importTitle(kind)}>
      <Card>
        <Stack align="center" gap="sm">
          <IconTile icon={icon} tone={tone} size={68} round />
          <Text variant="subtitle" align="center">
            {summary}
          </Text>
          <Text tone="muted" align="center">
            Use the CSV, TSV or XLSX file that you already have. You see a
            preview before anything is saved.
          </Text>
        </Stack>
        <Button
          needsConnection
          icon={FileUp}
          label="Choose a file"
          onPress={onChooseFile}
        />
        <Button
          needsConnection
          variant="tinted"
          icon={Download}
          label="Get the template"
          busy={template.busy}
          onPress={template.download}
        />
      </Card>
      <Card title="Good to know">
        {[
          ...tips,
          'An empty cell changes nothing, and nothing is deleted.',
        ].map((tip) => (
          <Row key={tip} gap="md" align="flex-start">
            <IconTile icon={Check} tone="success" size={22} round />
            <Stack grow>
              <Text variant="small">{tip}</Text>
            </Stack>
          </Row>
        ))}
      </Card>
    </Screen>
  );
}
