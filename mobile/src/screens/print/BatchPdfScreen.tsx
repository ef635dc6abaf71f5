import { recipeCardsPage } from '@coffee-cart/core/menu-sheets';
import type { ReactElement } from 'react';
import { useBatches } from '../../api/menu';
import { recordIn } from '../../api/record-in';
import { useBusiness } from '../../auth/account';
import { QueryScreen } from '../../components/QueryScreen';
import type { RouteProps } from '../../navigation/routes';
import { scaledTo } from '../menu/batches/scaled-to';
import { Preview } from './Preview';

const TITLE = 'Recipe card';

/** One batch's card, at the amount that was wanted. */
export default function BatchPdfScreen({
  route: { params },
}: RouteProps<'BatchPdf'>): ReactElement {
  const business = useBusiness();
  return (
    <QueryScreen title={TITLE} query={recordIn(useBatches(), params.id)}>
      {(batch) => (
        <Preview
          title={TITLE}
          html={recipeCardsPage({
            business,
            batches: [scaledTo(batch, params) ?? batch],
          })}
        />
      )}
    </QueryScreen>
  );
}
