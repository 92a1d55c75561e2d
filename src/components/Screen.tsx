import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { use, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { colors, spacing } from '../theme';
import Header from './Header';
import OfflineBanner from './OfflineBanner';
import { useDistressPlacement } from './overlays/distressPlacement';

export interface ScreenProps {
  /** Shows the standard header. Without it the content starts under the status bar. */
  title?: string;
  /** IconButtons at the end of the header. */
  actions?: ReactNode;
  /** Defaults to true outside the tabs. */
  hasBackButton?: boolean;
  /** Stays above the keyboard and the home bar; the distress button floats above it. */
  footer?: ReactNode;
  footerStyle?: StyleProp<ViewStyle>;
  /** Moves the distress button to this distance from the top of the window. */
  distressTop?: number;
  background?: string;
  children: ReactNode;
}

export default function Screen({
  title,
  actions,
  hasBackButton,
  footer,
  footerStyle,
  distressTop,
  background = colors.page,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [footerHeight, setFooterHeight] = useState(0);
  const isInTabs = tabBarHeight !== undefined;
  const bottomInset = isInTabs || isKeyboardVisible ? 0 : insets.bottom;
  const occupiedHeight = (tabBarHeight ?? 0) + (footer ? footerHeight : bottomInset);

  useDistressPlacement({
    isActive: useIsFocused(),
    edge: distressTop === undefined ? 'bottom' : 'top',
    offset: distressTop ?? occupiedHeight + spacing.gutter,
  });

  return (
    <View style={[styles.fill, { backgroundColor: background }]}>
      {title !== undefined && (
        <>
          <Header title={title} hasBackButton={hasBackButton ?? !isInTabs} actions={actions} />
          <OfflineBanner />
        </>
      )}
      <View style={styles.fill}>{children}</View>
      {!!footer && (
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, footerStyle, { paddingBottom: bottomInset + spacing.md }]}
        >
          {footer}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
});
