import { claimPage } from '@coffee-cart/core/claims';
import type { ReactElement } from 'react';
import { fetchAllLogs, fetchEquipment } from '../../api/equipment';
import { useBusiness, useMember, useToday } from '../../auth/account';
import type { RouteProps } from '../../navigation/routes';
import { inlinePhotos, type Building } from './inline-photos';
import { PhotoPreview } from './PhotoPreview';

/** The claim for one fault, made from the server's latest records. */
export default function ClaimPdfScreen({
  route,
}: RouteProps<'ClaimPdf'>): ReactElement {
  const { equipmentId, faultId } = route.params;
  const business = useBusiness();
  const claimant = useMember();
  const today = useToday();

  async function build(building: Building): Promise<string> {
    const [machine, logs] = await Promise.all([
      fetchEquipment(equipmentId),
      fetchAllLogs(equipmentId),
    ]);
    const fault = machine.faults.find(({ id }) => id === faultId);
    if (!fault) throw new Error('This machine has no such fault.');
    const photos = await inlinePhotos(fault.photoKeys, 'full', building);
    return claimPage({
      business,
      claimant,
      today,
      machine,
      fault,
      logs,
      photos,
    });
  }

  return <PhotoPreview title={`Warranty claim ${today}`} build={build} />;
}
