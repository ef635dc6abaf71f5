import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { messageOf } from '../../api/errors';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { pdfActions } from '../../device/print';
import type { PdfAction, Printable } from '../../device/printable';

const BUTTONS = (
  [
    { action: 'share', label: 'Share', icon: Share },
    { action: 'mail', label: 'E-mail', icon: Mail },
    {
      action: 'print',
      label: pdfActions.share ? 'Print' : 'Print or save as PDF',
      icon: Printer,
    },
  ] as const
).filter(({ action }) => pdfActions[action]);

export function PdfButtons(printable: Printable): ReactElement {
  const run = useMutation({
    mutationFn: async (action: PdfAction) => pdfActions[action]?.(printable),
  });
  return (
    <>
      {run.error && <Notice tone="danger" message={messageOf(run.error)} />}
      <Row wrap>
        {BUTTONS.map(({ action, label, icon }, at) => (
          <Button
            key={action}
            label={label}
            icon={icon}
            variant={at === 0 ? 'primary' : 'tinted'}
            compact={BUTTONS.length > 1}
            busy={run.isPending && run.variables === action}
            disabled={run.isPending}
            onPress={() => run.mutate(action)}
            style={styles.button}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
