import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { colors, radii, spacing } from '../theme';
import Touchable from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  /** For content that reaches the edges, such as a cover photo. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function Card({ children, onPress, isFlush, style }: CardProps) {
  const cardStyle = [styles.card, !isFlush && styles.padded, style];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  padded: { padding: spacing.md },
});
