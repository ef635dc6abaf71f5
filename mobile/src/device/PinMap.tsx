import { DOUBT_KM } from '@coffee-cart/core/places';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { colors } from '../theme';
import { mapFrame, SketchMap, type PinMapProps } from './SketchMap';

const DEGREES_SHOWN = { close: 0.01, far: 0.25 };

/** A map to look at, not to move. */
export function PinMap({ pin, label }: PinMapProps): ReactElement {
  // Android's map crashes without a Google key, which is set at build time.
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasMapKey) {
    return <SketchMap pin={pin} label={label} />;
  }
  const center = { latitude: pin.lat, longitude: pin.lng };
  const doubtKm = DOUBT_KM[pin.precision];
  const degrees = doubtKm > 0 ? DEGREES_SHOWN.far : DEGREES_SHOWN.close;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={mapFrame}
      pointerEvents="none"
    >
      <MapView
        style={{ flex: 1 }}
        region={{ ...center, latitudeDelta: degrees, longitudeDelta: degrees }}
        liteMode
        toolbarEnabled={false}
      >
        <Marker coordinate={center} />
        {doubtKm > 0 && (
          <Circle
            center={center}
            radius={doubtKm * 1000}
            strokeColor={colors.primary}
          />
        )}
      </MapView>
    </View>
  );
}
