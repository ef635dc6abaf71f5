import { countOf } from '@coffee-cart/core/text';
import { useQuery } from '@tanstack/react-query';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { layout } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { QueryStatus } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { HtmlView } from '../../device/HtmlView';
import { useNav } from '../../navigation/use-nav';
import { usePrintJob, type OpenJob } from '../../print/print-job';
import { colors } from '../../theme';
import { PdfButtons } from './PdfButtons';

function Preview({ id, title, html }: OpenJob): ReactElement {
  const [{ done, total }, setProgress] = useState({ done: 0, total: 0 });
  const page = useQuery({
    queryKey: ['print', id],
    queryFn: ({ signal }) =>
      typeof html === 'string'
        ? html
        : html({
            signal,
            onPhoto: (done, total) => setProgress({ done, total }),
          }),
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
    meta: { persist: false, immutable: true },
  });

  if (page.data === undefined) {
    return (
      <Screen title={title}>
        {page.isFetching && total > 0 ? (
          <EmptyState icon={Printer} title="Adding the photos">
            <Stack style={styles.progress}>
              <ProgressBar fraction={done / total} label="Photos added" />
              <Text
                tone="muted"
                align="center"
                numeric
              >{`${done} of ${countOf(total, 'photo')}`}</Text>
            </Stack>
          </EmptyState>
        ) : (
          <QueryStatus query={page} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      scroll={false}
      footer={<PdfButtons title={title} html={page.data} />}
    >
      <View style={[layout.fill, layout.column]}>
        <View style={styles.paper}>
          <HtmlView title={title} html={page.data} />
        </View>
      </View>
    </Screen>
  );
}

export default function PrintPreviewScreen(): ReactElement {
  const { back } = useNav();
  const { job } = usePrintJob();
  if (job) return <Preview key={job.id} {...job} />;
  return (
    <Screen title="Preview">
      <EmptyState
        icon={Printer}
        title="Nothing to preview"
        message="A preview lasts until the page is reloaded. Go back and make it again."
        action={{ label: 'Go back', onPress: back }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { width: 240 },
  paper: {
    flex: 1,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
