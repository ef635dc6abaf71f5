import { claimPage } from '@coffee-cart/core/claims';
import { fetchAllLogs, fetchEquipment } from '../../api/equipment';
import { useBusiness, useMember, useToday } from '../../auth/account';
import { inlinePhotos, usePrintPreview } from '../../print';

/** Opens the claim for one fault, made from the server's latest records. */
export function useClaimPdf(): (equipmentId: string, faultId: string) => void {
  const business = useBusiness();
  const claimant = useMember();
  const today = useToday();
  const preview = usePrintPreview();

  return (equipmentId, faultId) =>
    preview({
      title: `Warranty claim ${today}`,
      html: async (building) => {
        const [machine, logs] = await Promise.all([
          fetchEquipment(equipmentId),
          fetchAllLogs(equipmentId),
        ]);
        const fault = machine.faults.find(({ id }) => id === faultId);
        if (!fault) throw new Error('That fault has been deleted.');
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
      },
    });
}
