import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  CropArea,
  ImageSize,
  PickedImage,
} from '../../device/image-types';
import { PhotoImage } from '../../photos';
import { colors, radius, sizes } from '../../theme';
import { dragCorner, type Corner } from './crop';

const CORNERS: Corner[] = [
  { x: 'left', y: 'top' },
  { x: 'right', y: 'top' },
  { x: 'left', y: 'bottom' },
  { x: 'right', y: 'bottom' },
];
const REACH = sizes.target / 2;

interface Props {
  image: PickedImage;
  area: CropArea;
  onChange: (area: CropArea) => void;
}

/** A photo with four corners to drag. The system's own cropper is square-only on iOS and absent on the web. */
export function CropFrame({ image, area, onChange }: Props): ReactElement {
  const [stage, setStage] = useState<ImageSize>({ width: 0, height: 0 });
  const grab = useRef({ area, pageX: 0, pageY: 0 });
  const scale = Math.min(
    (stage.width - 2 * sizes.target) / image.width,
    (stage.height - 2 * sizes.target) / image.height,
  );
  const shown = { width: image.width * scale, height: image.height * scale };
  const inset = {
    x: (stage.width - shown.width) / 2,
    y: (stage.height - shown.height) / 2,
  };
  const edges = {
    left: area.originX * scale,
    right: (area.originX + area.width) * scale,
    top: area.originY * scale,
    bottom: (area.originY + area.height) * scale,
  };
  const dimmed = {
    borderLeftWidth: edges.left,
    borderRightWidth: shown.width - edges.right,
    borderTopWidth: edges.top,
    borderBottomWidth: shown.height - edges.bottom,
  };

  return (
    <View
      style={styles.stage}
      onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
    >
      {scale > 0 && (
        <>
          <View style={[styles.photo, shown, { left: inset.x, top: inset.y }]}>
            <PhotoImage
              photo={image}
              label="The receipt to crop"
              style={shown}
            />
            <View style={[StyleSheet.absoluteFill, styles.dim, dimmed]}>
              <View style={styles.outline} />
            </View>
          </View>
          {CORNERS.map((corner) => (
            <View
              key={corner.y + corner.x}
              testID={`crop-${corner.y}-${corner.x}`}
              style={[
                styles.handle,
                {
                  left: inset.x + edges[corner.x] - REACH,
                  top: inset.y + edges[corner.y] - REACH,
                },
              ]}
              onStartShouldSetResponder={() => true}
              onResponderTerminationRequest={() => false}
              onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
                grab.current = { area, pageX, pageY };
              }}
              onResponderMove={({ nativeEvent: { pageX, pageY } }) => {
                const from = grab.current;
                onChange(
                  dragCorner(
                    from.area,
                    corner,
                    (pageX - from.pageX) / scale,
                    (pageY - from.pageY) / scale,
                    image,
                  ),
                );
              }}
            >
              <View style={styles.knob} />
            </View>
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: colors.stage, userSelect: 'none' },
  photo: { position: 'absolute', pointerEvents: 'none' },
  dim: { borderColor: colors.backdrop },
  outline: { flex: 1, borderWidth: 2, borderColor: colors.onPrimary },
  handle: {
    position: 'absolute',
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  knob: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.onPrimary,
    backgroundColor: colors.primary,
  },
});
