import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '../../theme';
import Text from '../Text';

interface DialogProps {
  title: string;
  message?: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** A centred card for `useOverlay`. */
export default function Dialog({ title, message, onDismiss, children }: DialogProps) {
  const paddingVertical = useSafeAreaInsets().top + sizes.distressClearance - spacing.gutter;
  return (
    <View style={[styles.scrim, { paddingVertical }]}>
      <Pressable aria-hidden onPress={() => onDismiss()} style={StyleSheet.absoluteFill} />
      <View role="dialog" aria-label={title} style={styles.card}>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <Text variant="header" role="heading">
            {title}
          </Text>
          {!!message && <Text>{message}</Text>}
          <View style={styles.actions}>{children}</View>
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.section,
    backgroundColor: colors.scrim,
  },
  card: { flexShrink: 1, borderRadius: radii.panel, backgroundColor: colors.card },
  content: { gap: spacing.sm, padding: spacing.section },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
