import { labelSheet } from '@coffee-cart/core/labels';
import { useMemo, type ReactElement } from 'react';
import { useEquipmentList } from '../../api/equipment';
import { useBusiness } from '../../auth/account';
import { QueryScreen } from '../../components/QueryScreen';
import type { RouteProps } from '../../navigation/routes';
import { chosenMachines } from './label-choice';
import { Preview } from './Preview';

const TITLE = 'Equipment labels';

export default function LabelsPdfScreen({
  route,
}: RouteProps<'LabelsPdf'>): ReactElement {
  const business = useBusiness();
  const query = useEquipmentList();
  const only = route.params?.only;
  const html = useMemo(
    () => labelSheet(chosenMachines(query.data ?? [], only), business),
    [query.data, only, business],
  );
  return (
    <QueryScreen title={TITLE} query={query}>
      {() => <Preview title={TITLE} html={html} />}
    </QueryScreen>
  );
}
