import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Labelled } from '../../components/inputs/Labelled';
import { Row } from '../../components/Row';
import { colors, sizes } from '../../theme';

const BUTTON_STEP = 5;

interface Props {
  value: number;
  onChange: (percent: number) => void;
}

/** The buttons do for a keyboard or a screen reader what dragging does. */
export function ProgressSlider({ value, onChange }: Props): ReactElement {
  return (
    <Labelled label={`Progress: ${value}%`}>
      <Row>
        <IconButton
          icon={Minus}
          variant="tinted"
          label="Less progress"
          disabled={value === 0}
          onPress={() => onChange(Math.max(value - BUTTON_STEP, 0))}
        />
        <Slider
          aria-label="Progress"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={value}
          minimumValue={0}
          maximumValue={100}
          step={1}
          tapToSeek
          value={value}
          onValueChange={onChange}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <IconButton
          icon={Plus}
          variant="tinted"
          label="More progress"
          disabled={value === 100}
          onPress={() => onChange(Math.min(value + BUTTON_STEP, 100))}
        />
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: sizes.target } });
