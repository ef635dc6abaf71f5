import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Replace from 'lucide-react-native/icons/replace';
import Target from 'lucide-react-native/icons/target';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useNav } from '../../../navigation/use-nav';
import { space } from '../../../theme';

const TOOLS = [
  { label: 'Batches', icon: FlaskConical, tone: 'purple', route: 'Batches' },
  { label: 'Options', icon: Replace, tone: 'teal', route: 'MenuOptions' },
  { label: 'What if', icon: TrendingUp, tone: 'blue', route: 'WhatIf' },
  { label: 'Pricing', icon: Target, tone: 'orange', route: 'MenuPricing' },
] as const;

export const MenuTools = memo(function MenuTools() {
  const { open } = useNav();
  return (
    <Row>
      {TOOLS.map(({ label, icon, tone, route }) => (
        <Touchable key={route} onPress={() => open(route)} style={styles.tool}>
          <IconTile icon={icon} tone={tone} />
          <Text variant="label">{label}</Text>
        </Touchable>
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  tool: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingBottom: space.xs,
  },
});
