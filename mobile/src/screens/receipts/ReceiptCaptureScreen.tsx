import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import ReceiptIcon from 'lucide-react-native/icons/receipt';
import { useEffect, useState, type ReactElement } from 'react';
import { captureReceipt, useCapture } from '../../api/receipts';
import { useWrite } from '../../api/use-write';
import { useToday } from '../../auth/account';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import {
  cropImage,
  discardImage,
  pickImages,
  type ImageSource,
  type PickedImage,
} from '../../device/images';
import { useNav } from '../../navigation/use-nav';
import { useOnline } from '../../offline/connection';
import { isWaiting } from '../../offline/queue-entry';
import { wholeOf } from './crop';
import { CropFrame } from './CropFrame';
import { Progress } from './Progress';

const TITLE = 'Add a receipt';

function Choose({
  onPicked,
}: {
  onPicked: (image?: PickedImage) => void;
}): ReactElement {
  const { replace } = useNav();
  const pick = async (source: ImageSource): Promise<void> =>
    onPicked((await pickImages(source))[0]);
  return (
    <Screen
      narrow
      title={TITLE}
      footer={
        <>
          <Button
            label="Take a photo"
            icon={Camera}
            onPress={() => pick('camera')}
          />
          <Button
            label="Choose a photo"
            icon={ImageIcon}
            variant="tinted"
            onPress={() => pick('library')}
          />
          <Button
            label="Enter by hand"
            variant="text"
            needsConnection
            onPress={() => replace('Receipt')}
          />
        </>
      }
    >
      <EmptyState
        icon={ReceiptIcon}
        tone="success"
        title="Photograph the whole receipt"
        message="Lay it flat in good light, from the first line to the total. You check every line before anything is saved."
      />
    </Screen>
  );
}

interface CropProps {
  image: PickedImage;
  onRetake: () => void;
  onQueued: (image: PickedImage) => void;
}

function Crop({ image, onRetake, onQueued }: CropProps): ReactElement {
  const [area, setArea] = useState(wholeOf(image));
  const today = useToday();
  const queue = useWrite(
    async () => {
      const isWhole =
        area.width === image.width && area.height === image.height;
      const cropped = isWhole ? image : await cropImage(image, area);
      await captureReceipt(cropped, today);
      if (!isWhole) discardImage(image);
      return cropped;
    },
    { onSuccess: onQueued },
  );
  const retake = (): void => {
    discardImage(image);
    onRetake();
  };
  return (
    <Screen
      title="Crop the receipt"
      scroll={false}
      footer={
        <>
          <Text variant="small" tone="muted" align="center">
            Drag the corners to leave out what is around it.
          </Text>
          <Columns>
            <Button
              label="Retake"
              variant="tinted"
              disabled={queue.isPending}
              onPress={retake}
            />
            <Button
              label="Use photo"
              busy={queue.isPending}
              onPress={() => queue.mutate()}
            />
          </Columns>
        </>
      }
    >
      <CropFrame image={image} area={area} onChange={setArea} />
    </Screen>
  );
}

/** Goes on to the review once the photo is up, or to the list if it has to wait. */
function Sending({ image }: { image: PickedImage }): ReactElement {
  const capture = useCapture(image.id);
  const online = useOnline();
  const { replace, backTo } = useNav();
  const id = capture && !isWaiting(capture) ? capture.recordId : undefined;
  const mustWait = !online || !capture;
  useEffect(() => {
    if (id) replace('Receipt', { id });
    else if (mustWait) backTo('Receipts');
  }, [id, mustWait, replace, backTo]);
  return (
    <Progress
      photo={image}
      title="Sending the photo"
      message="It is safe on this device until it arrives."
      action={{ label: 'Review it later', onPress: () => backTo('Receipts') }}
    />
  );
}

export default function ReceiptCaptureScreen(): ReactElement {
  const [picked, setPicked] = useState<PickedImage>();
  const [queued, setQueued] = useState<PickedImage>();
  if (queued) return <Sending image={queued} />;
  if (!picked) return <Choose onPicked={setPicked} />;
  return (
    <Crop
      image={picked}
      onRetake={() => setPicked(undefined)}
      onQueued={setQueued}
    />
  );
}
