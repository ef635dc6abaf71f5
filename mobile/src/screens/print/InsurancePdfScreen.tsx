import { insurancePage, photoKeysOf } from '@coffee-cart/core/insurance';
import type { ReactElement } from 'react';
import { fetchInsuranceReport } from '../../api/reports';
import { useBusiness, useToday } from '../../auth/account';
import { inlinePhotos, type Building } from './inline-photos';
import { PhotoPreview } from './PhotoPreview';

export default function InsurancePdfScreen(): ReactElement {
  const business = useBusiness();
  const today = useToday();

  async function build(building: Building): Promise<string> {
    const report = await fetchInsuranceReport();
    const photos = await inlinePhotos(
      photoKeysOf(report),
      'thumbnail',
      building,
    );
    return insurancePage(report, business, photos);
  }

  return <PhotoPreview title={`Insurance report ${today}`} build={build} />;
}
