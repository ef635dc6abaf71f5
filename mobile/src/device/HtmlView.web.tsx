import { PAGE_WIDTH } from '@coffee-cart/core/reports';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Printable } from './printable';

export function HtmlView({ title, html }: Printable): ReactElement {
  const [scale, setScale] = useState(1);
  return (
    <View
      style={styles.window}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setScale(layout.width / PAGE_WIDTH);
      }}
    >
      <iframe
        title={`Preview of ${title}`}
        srcDoc={html}
        sandbox="allow-same-origin"
        style={{
          position: 'absolute',
          width: PAGE_WIDTH,
          height: `${100 / scale}%`,
          border: 0,
          transform: `scale(${scale})`,
          transformOrigin: 'top left',
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ window: { flex: 1, overflow: 'hidden' } });
