import Receipt from 'lucide-react-native/icons/receipt-text';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOwner } from '../../auth/account';
import { Card } from '../../components/Card';
import type { Icon } from '../../components/icon';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useNav } from '../../navigation/use-nav';
import { space, type Tone } from '../../theme';

interface JobProps {
  icon: Icon;
  tone: Tone;
  title: string;
  description: string;
  onPress: () => void;
}

function Job({
  icon,
  tone,
  title,
  description,
  onPress,
}: JobProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.job}>
      <Row gap="lg">
        <IconTile icon={icon} tone={tone} size={68} />
        <Stack grow gap="xs">
          <Text variant="subtitle">{title}</Text>
          <Text tone="muted">{description}</Text>
        </Stack>
      </Row>
    </Card>
  );
}

export default function CameraScreen(): ReactElement {
  const { open } = useNav();
  const isOwner = useIsOwner();
  return (
    <Screen title="Camera" narrow>
      <Job
        icon={ScanQrCode}
        tone="primary"
        title="Scan a label"
        description="Open a machine from its QR code."
        onPress={() => open('Scan')}
      />
      <Job
        icon={TriangleAlert}
        tone="danger"
        title="Report a fault"
        description="Say what broke, with a photo. Works with no signal."
        onPress={() => open('ReportFault')}
      />
      {isOwner && (
        <Job
          icon={Receipt}
          tone="purple"
          title="Capture a receipt"
          description="Read its lines into stock and costs."
          onPress={() => open('ReceiptCapture')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ job: { paddingVertical: space.xl } });
