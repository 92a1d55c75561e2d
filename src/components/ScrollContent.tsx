import type { Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { ScrollViewProps } from 'react-native';

import { spacing } from '../theme';
import { useBottomClearance, useRefreshControl } from './scrolling';

interface ScrollContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  onRefresh?: () => unknown;
  /** Drops the gutters and the gaps between sections. */
  isFlush?: boolean;
}

export default function ScrollContent({
  onRefresh,
  isFlush,
  contentContainerStyle,
  ...props
}: ScrollContentProps) {
  const paddingBottom = useBottomClearance();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[
        styles.content,
        !isFlush && styles.padded,
        { paddingBottom },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  padded: { gap: spacing.section, paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
});
