import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { Printable } from './printable';

/** Shows a whole document fitted to the width. It can be pinched, and runs no script. */
export function HtmlView({ title, html }: Printable): ReactElement {
  return (
    <WebView
      accessibilityLabel={`Preview of ${title}`}
      source={{ html }}
      javaScriptEnabled={false}
      dataDetectorTypes="none"
    />
  );
}
