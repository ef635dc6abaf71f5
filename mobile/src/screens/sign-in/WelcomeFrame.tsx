import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { Card } from '../../components/Card';
import { Gradient } from '../../components/Gradient';
import { layout } from '../../components/layout';
import { Mark } from '../../components/Mark';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { setPageTitle } from '../../device/page';
import { colors, radius, space } from '../../theme';

interface Props {
  title: string;
  message: string;
  children: ReactNode;
}

const OVERLAP = 48;

/** The frame of every screen that comes before Home. */
export function WelcomeFrame({
  title,
  message,
  children,
}: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => setPageTitle(title), [title]);
  return (
    <KeyboardAvoidingView behavior="padding" role="main" style={layout.fill}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom + space.xl }}
      >
        <Gradient style={[styles.hero, { paddingTop: top + 72 }]}>
          <View style={[styles.disc, styles.upperDisc]} />
          <View style={[styles.disc, styles.lowerDisc]} />
          <Row gap="md">
            <Mark size={60} />
            <Text variant="display" color={colors.onPrimary}>
              Coffee Cart
            </Text>
          </Row>
          <Stack gap="xs">
            <Text
              variant="title"
              role="heading"
              aria-level={1}
              color={colors.onPrimary}
              align="center"
            >
              {title}
            </Text>
            <Text color={colors.onPrimaryMuted} align="center">
              {message}
            </Text>
          </Stack>
          <View style={styles.wave}>
            <Svg
              width="100%"
              height="100%"
              viewBox="0 0 100 10"
              preserveAspectRatio="none"
            >
              <Path d="M0 2Q50 16 100 2V10H0Z" fill={colors.page} />
            </Svg>
          </View>
        </Gradient>
        <View style={styles.place}>
          <Card style={styles.card}>{children}</Card>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    gap: 56,
    paddingHorizontal: space.xl,
    paddingBottom: OVERLAP + space.xl,
    overflow: 'hidden',
  },
  disc: {
    position: 'absolute',
    borderRadius: radius.pill,
    backgroundColor: colors.onPrimaryVeil,
    opacity: 0.6,
  },
  upperDisc: { width: 280, height: 280, top: -120, right: -90 },
  lowerDisc: { width: 200, height: 200, top: 60, left: -120 },
  wave: { position: 'absolute', left: 0, right: 0, bottom: -1, height: 42 },
  place: { alignItems: 'center', marginTop: -OVERLAP, paddingHorizontal: 20 },
  card: { width: '100%', maxWidth: 460, gap: space.lg, padding: 20 },
});
