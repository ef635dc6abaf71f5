import type { InventoryItem } from '@coffee-cart/core/contracts/inventory';
import { exact, formatQuantity } from '@coffee-cart/core/numbers';
import { formatAmount, unitLabelFor } from '@coffee-cart/core/units';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { adjustStock } from '../../api/inventory';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';

/** More characters would not fit between the buttons on a small phone. */
const LONGEST_DISPLAYED = 7;

interface Props {
  /** With this device's taps applied. */
  item: InventoryItem;
  large?: boolean;
}

/** The quantity between its − and + buttons. */
export function Stepper({ item, large = false }: Props): ReactElement {
  const { name, quantity, unit, adjustStep } = item;
  const step = formatAmount(adjustStep, unit);
  const figure = formatQuantity(quantity);
  const largeVariant = figure.length > LONGEST_DISPLAYED ? 'title' : 'display';
  return (
    <Row gap="xs">
      <IconButton
        icon={Minus}
        variant="tinted"
        label={`Take ${step} from ${name}`}
        disabled={exact(quantity).equals(0)}
        onPress={() => adjustStock(item, `-${adjustStep}`)}
        style={large && styles.largeButton}
      />
      <View
        accessible
        role="status"
        aria-label={`${name}: ${formatAmount(quantity, unit)}`}
        style={large ? styles.largeFigure : styles.figure}
      >
        <Text variant={large ? largeVariant : 'section'} align="center" numeric>
          {figure}
        </Text>
        <Text
          variant={large ? 'body' : 'caption'}
          tone="muted"
          align="center"
          numberOfLines={1}
        >
          {unitLabelFor(quantity, unit)}
        </Text>
      </View>
      <IconButton
        icon={Plus}
        variant="tinted"
        label={`Add ${step} to ${name}`}
        onPress={() => adjustStock(item, adjustStep)}
        style={large && styles.largeButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Wide enough that the buttons stay under the thumb as digits come and go.
  figure: { minWidth: 60 },
  largeFigure: { flex: 1 },
  largeButton: { width: 64, height: 64 },
});
