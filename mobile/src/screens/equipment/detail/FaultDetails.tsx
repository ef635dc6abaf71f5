import type { Fault } from '@coffee-cart/core/contracts/equipment';
import type { Coverage } from '@coffee-cart/core/contracts/warranty';
import { CLAIM_LABELS, describeCoverage } from '@coffee-cart/core/equipment';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactElement } from 'react';
import { useIsOwner, useMoney } from '../../../auth/account';
import { Button } from '../../../components/Button';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useNav } from '../../../navigation/use-nav';
import { PhotoRow } from '../../../photos';
import type { Tone } from '../../../theme';
import type { MachineProps } from '../editing';
import { line } from '../looks';

function coverageTone({ parts, labour }: Coverage): Tone {
  if (parts && labour) return 'success';
  return parts || labour ? 'warning' : 'muted';
}

/** A fault's note, cover and photos, and for owners its claim. */
export function FaultDetails({
  machine,
  fault,
  edit,
}: MachineProps & { fault: Fault }): ReactElement {
  const isOwner = useIsOwner();
  const { money } = useMoney();
  const { open } = useNav();
  const { claim, coverage } = fault;
  const hasWarranty = machine.covers.length > 0;
  return (
    <Stack gap="sm">
      {fault.note ? <Text>{fault.note}</Text> : null}
      {hasWarranty && (
        <Pill
          label={describeCoverage(coverage)}
          tone={coverageTone(coverage)}
          icon={coverage.coverIds.length > 0 ? ShieldCheck : ShieldOff}
        />
      )}
      <PhotoRow photoKeys={fault.photoKeys} name="Fault" />
      {claim && (
        <Text variant="label" tone="primary">
          {line(
            `Claim ${CLAIM_LABELS[claim.state].toLowerCase()}`,
            claim.reference,
            claim.amountRecovered &&
              `${money(claim.amountRecovered)} recovered`,
          )}
        </Text>
      )}
      {isOwner && (hasWarranty || claim) && (
        <Row wrap>
          <Button
            label="Claim PDF"
            icon={FileText}
            variant="tinted"
            compact
            needsConnection
            onPress={() =>
              open('ClaimPdf', { equipmentId: machine.id, faultId: fault.id })
            }
          />
          <Button
            label={claim ? 'Update claim' : 'Track claim'}
            variant="text"
            compact
            needsConnection
            onPress={() => edit({ sheet: 'claim', fault })}
          />
        </Row>
      )}
    </Stack>
  );
}
