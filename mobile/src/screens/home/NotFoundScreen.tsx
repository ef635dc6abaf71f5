import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useNav } from '../../navigation/use-nav';

export default function NotFoundScreen(): ReactElement {
  const { open } = useNav();
  return (
    <Screen title="Not available">
      <EmptyState
        icon={SearchX}
        tone="muted"
        title="There is nothing for you here"
        message="The link is wrong, or this page is for owners."
        action={{ label: 'Go to Home', onPress: () => open('Home') }}
      />
    </Screen>
  );
}
