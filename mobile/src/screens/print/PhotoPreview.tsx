import { countOf } from '@coffee-cart/core/text';
import { useQuery } from '@tanstack/react-query';
import Printer from 'lucide-react-native/icons/printer';
import { useId, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { QueryStatus } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Building } from './inline-photos';
import { Preview } from './Preview';

interface Props {
  title: string;
  /** Runs once, and again only on a retry. */
  build: (building: Building) => Promise<string>;
}

/** The preview of a document that has photos to fetch, with their progress. */
export function PhotoPreview({ title, build }: Props): ReactElement {
  const [{ done, total }, setProgress] = useState({ done: 0, total: 0 });
  const page = useQuery({
    queryKey: ['print', useId()],
    queryFn: ({ signal }) =>
      build({ signal, onPhoto: (done, total) => setProgress({ done, total }) }),
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
    meta: { persist: false, immutable: true },
  });

  if (page.data !== undefined)
    return <Preview title={title} html={page.data} />;
  return (
    <Screen title={title}>
      {page.isFetching && total > 0 ? (
        <EmptyState icon={Printer} title="Adding the photos">
          <Stack style={styles.progress}>
            <ProgressBar fraction={done / total} label="Photos added" />
            <Text tone="muted" align="center" numeric>
              {`${done} of ${countOf(total, 'photo')}`}
            </Text>
          </Stack>
        </EmptyState>
      ) : (
        <QueryStatus query={page} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { width: 240 } });
