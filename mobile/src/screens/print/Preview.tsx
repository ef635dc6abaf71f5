import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { HtmlView } from '../../device/HtmlView';
import type { Printable } from '../../device/printable';
import { colors } from '../../theme';
import { PdfButtons } from './PdfButtons';

/** A document as it will print, over the ways to send it on. */
export function Preview(printable: Printable): ReactElement {
  return (
    <Screen
      title={printable.title}
      scroll={false}
      footer={<PdfButtons {...printable} />}
    >
      <View style={[layout.fill, layout.column]}>
        <View style={styles.paper}>
          <HtmlView {...printable} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  paper: {
    flex: 1,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
