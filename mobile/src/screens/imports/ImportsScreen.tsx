import {
  EXPORT_KINDS,
  IMPORT_KINDS,
  type ExportKind,
} from '@coffee-cart/core/contracts/imports';
import type { ReactElement } from 'react';
import { readExport } from '../../api/imports';
import { useToday } from '../../auth/account';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useNav } from '../../navigation/use-nav';
import { EXPORTS, IMPORTS } from './kinds';
import { useDownload } from './use-download';

function ExportRow({ kind }: { kind: ExportKind }): ReactElement {
  const { title, summary, icon, tone } = EXPORTS[kind];
  const { download, busy } = useDownload(`${kind}-${useToday()}`, () =>
    readExport(kind),
  );
  return (
    <ListRow
      title={title}
      subtitle={summary}
      icon={icon}
      tone={tone}
      actions={
        <Button
          compact
          needsConnection
          variant="tinted"
          label="Export"
          aria-label={`Export ${title.toLowerCase()}`}
          busy={busy}
          onPress={download}
        />
      }
    />
  );
}

export default function ImportsScreen(): ReactElement {
  const { open } = useNav();
  return (
    <Screen narrow title="Import and export">
      <Card rows title="Import a spreadsheet">
        {IMPORT_KINDS.map((kind) => {
          const { title, summary, icon, tone } = IMPORTS[kind];
          return (
            <ListRow
              key={kind}
              title={title}
              subtitle={summary}
              icon={icon}
              tone={tone}
              onPress={() => open('Import', { kind })}
            />
          );
        })}
      </Card>
      <Card rows title="Export as CSV">
        {EXPORT_KINDS.map((kind) => (
          <ExportRow key={kind} kind={kind} />
        ))}
      </Card>
    </Screen>
  );
}
