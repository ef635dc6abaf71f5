import type { InsuranceReport } from '@coffee-cart/core/contracts/reports';
import { formatDate } from '@coffee-cart/core/dates';
import { countOf, listNames } from '@coffee-cart/core/text';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useInsuranceReport } from '../../api/reports';
import { useMoney } from '../../auth/account';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { KeyValue } from '../../components/KeyValue';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useNav } from '../../navigation/use-nav';

function InsuranceCard({ report }: { report: InsuranceReport }): ReactElement {
  const { asOf, equipment, inventory, total } = report;
  const { open } = useNav();
  const { money } = useMoney();
  const lines = [...equipment.lines, ...inventory.lines];
  if (lines.length === 0) {
    return (
      <EmptyState
        icon={ShieldCheck}
        title="Nothing to insure yet"
        message="The insurance report lists your equipment and inventory with photos and values. Add some first."
        action={{ label: 'Go to Equipment', onPress: () => open('Equipment') }}
      />
    );
  }
  const unvalued = lines
    .filter(({ value }) => value === null)
    .map(({ name }) => name);
  return (
    <Card>
      <ListRow
        icon={ShieldCheck}
        tone="teal"
        title="Insurance report"
        subtitle={`Photos, serial numbers and values as of ${formatDate(asOf)}`}
      />
      <KeyValue
        label={`Equipment (${equipment.lines.length})`}
        value={money(equipment.subtotal)}
      />
      <KeyValue
        label={`Inventory (${inventory.lines.length})`}
        value={money(inventory.subtotal)}
      />
      <Divider />
      <KeyValue label="Total value" value={money(total)} tone="primary" />
      {unvalued.length > 0 && (
        <Notice
          tone="warning"
          title={`${countOf(unvalued.length, 'record')} not valued`}
          message={`Add a price to ${listNames(unvalued)}. Until then the total is too low.`}
        />
      )}
      <Button
        label="Make the PDF"
        icon={FileText}
        needsConnection
        onPress={() => open('InsurancePdf')}
      />
    </Card>
  );
}

export default function ReportsScreen(): ReactElement {
  return (
    <Screen title="Reports" narrow>
      <QueryView query={useInsuranceReport()}>
        {(report) => <InsuranceCard report={report} />}
      </QueryView>
    </Screen>
  );
}
