import { countOf } from '@coffee-cart/core/text';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../components/layout';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { sizes, space, tones } from '../theme';
import { useOnline } from './connection';
import { useOutbox } from './outbox';
import { isWaiting } from './queue-entry';
import { WaitingSheet } from './WaitingSheet';

/** Shown while offline, and while online with changes that will not send. */
export function OfflineBanner(): ReactElement | null {
  const online = useOnline();
  const [listing, setListing] = useState(false);
  const stuck = useOutbox(({ entries, problem }) =>
    online && problem === null ? 0 : entries.filter(isWaiting).length,
  );
  const Glyph = online ? CloudUpload : CloudOff;
  return (
    <>
      {(!online || stuck > 0) && (
        <View role="status" style={styles.band}>
          <Touchable
            onPress={() => setListing(true)}
            style={[layout.column, styles.row]}
          >
            <Glyph size={18} color={tones.warning.text} />
            <Text variant="label" tone="warning">
              {online ? 'Not sent yet' : 'Offline'}
            </Text>
            <Text variant="small" tone="warning">
              {stuck > 0
                ? `${countOf(stuck, 'change')} waiting`
                : 'Showing saved data'}
            </Text>
          </Touchable>
        </View>
      )}
      {listing && <WaitingSheet onClose={() => setListing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  band: { backgroundColor: tones.warning.tint },
  row: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
  },
});
