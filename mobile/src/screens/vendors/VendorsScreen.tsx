import { createSearch } from '@coffee-cart/core/text';
import SearchX from 'lucide-react-native/icons/search-x';
import Truck from 'lucide-react-native/icons/truck';
import { useMemo, useState, type ReactElement } from 'react';
import { useVendors } from '../../api/vendors';
import { addAction } from '../../components/header-actions';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { useFoundRows } from '../../components/use-found-rows';
import { useNav } from '../../navigation/use-nav';
import { ContactButtons } from './ContactButtons';

export default function VendorsScreen(): ReactElement {
  const vendors = useVendors();
  const { open } = useNav();
  const [query, setQuery] = useState('');
  const search = useMemo(() => {
    const inUseFirst = [...(vendors.data ?? [])].sort(
      (a, b) => Number(a.archived) - Number(b.archived),
    );
    return createSearch(inUseFirst, ({ name, phone, email, notes }) => [
      name,
      phone,
      email,
      notes,
    ]);
  }, [vendors.data]);
  const found = useFoundRows(query, search);
  const hasAny = Boolean(vendors.data?.length);
  const add = addAction(() => open('VendorForm'));

  return (
    <Screen title="Vendors" scroll={false} actions={[add]}>
      <List
        query={vendors}
        items={found}
        reuseRows
        header={
          hasAny && (
            <SearchBox
              label="Search vendors"
              value={query}
              onChange={setQuery}
            />
          )
        }
        empty={
          hasAny
            ? { icon: SearchX, tone: 'muted', title: 'No vendor matches' }
            : {
                icon: Truck,
                title: 'No vendors yet',
                message:
                  'Add who you buy from, and call or e-mail them in one tap.',
                action: { ...add, label: 'Add a vendor' },
              }
        }
        renderItem={(vendor) => (
          <ListRow
            card
            icon={Truck}
            tone={vendor.archived ? 'muted' : 'teal'}
            title={vendor.name}
            subtitle={vendor.phone ?? vendor.email}
            onPress={() => open('VendorForm', { id: vendor.id })}
            actions={
              vendor.archived ? (
                <Pill label="Archived" />
              ) : (
                <ContactButtons contact={vendor} />
              )
            }
          />
        )}
      />
    </Screen>
  );
}
