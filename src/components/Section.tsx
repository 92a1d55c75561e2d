import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export default function Section({ title, action, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <Row>
        <View style={styles.bar} />
        <Text variant="section" role="heading" style={styles.title}>
          {title}
        </Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" color={colors.accentText}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  bar: { width: 3, height: 16, backgroundColor: colors.accent },
  title: { flex: 1 },
  // The negative margin keeps a 44-point target without making the heading row taller.
  action: {
    minWidth: 44,
    minHeight: 44,
    marginVertical: -10,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
