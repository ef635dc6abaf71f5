import { readLabel } from '@coffee-cart/core/labels';
import { useIsFocused } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { explanationOf, openSettings } from '../../device/permissions';
import { Scanner } from '../../device/Scanner';
import type { CameraProblem } from '../../device/scanner-types';
import { useNav } from '../../navigation/use-nav';
import { colors, radius } from '../../theme';

const PROBLEMS: Record<CameraProblem, { title: string; message: string }> = {
  denied: explanationOf('camera'),
  unavailable: {
    title: 'No camera to scan with',
    message:
      'It may be in use elsewhere, and a browser offers one only over https. You can still pick the machine from the list.',
  },
};

export default function ScanScreen(): ReactElement {
  const { replace } = useNav();
  const focused = useIsFocused();
  const [problem, setProblem] = useState<CameraProblem | null>(null);
  const [sawOtherCode, setSawOtherCode] = useState(false);
  const opened = useRef(false);

  function open(code: string): void {
    const id = readLabel(code);
    setSawOtherCode(id === null);
    if (id === null || opened.current) return;
    opened.current = true;
    replace('EquipmentDetail', { id });
  }

  return (
    <Screen
      title="Scan a label"
      narrow
      footer={
        <Button
          label="Pick from the list"
          variant="tinted"
          onPress={() => replace('Equipment')}
        />
      }
    >
      {problem ? (
        <EmptyState icon={CameraOff} tone="warning" {...PROBLEMS[problem]}>
          {problem === 'denied' && openSettings && (
            <Button label="Open settings" onPress={openSettings} />
          )}
          <Button
            label="Try again"
            variant="text"
            onPress={() => setProblem(null)}
          />
        </EmptyState>
      ) : (
        <>
          <View style={styles.viewfinder}>
            {focused && <Scanner onCode={open} onProblem={setProblem} />}
            <View style={styles.target} />
          </View>
          {sawOtherCode ? (
            <Notice
              tone="warning"
              message="That code is not one of our equipment labels."
            />
          ) : (
            <Text tone="muted" align="center">
              Hold the label&apos;s code inside the frame.
            </Text>
          )}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    width: '100%',
    maxWidth: 480,
    aspectRatio: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.xl,
    backgroundColor: colors.stage,
    overflow: 'hidden',
  },
  target: {
    width: '70%',
    height: '70%',
    borderWidth: 3,
    borderRadius: radius.lg,
    borderColor: colors.onPrimary,
  },
});
