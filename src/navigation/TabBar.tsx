import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import CountBadge from '../components/CountBadge';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import SafetyBar from '../screens/companion/SafetyBar';
import RideBar from '../screens/trips/recorder/RideBar';
import { colors, radii, spacing } from '../theme';
import type { TabParams } from './types';

const ICONS = {
  Home: 'home',
  Routes: 'map',
  Boards: 'pricetags',
  Community: 'people',
  Me: 'person',
} as const;

export default function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <View onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}>
      {!isKeyboardVisible && <SafetyBar />}
      {!isKeyboardVisible && <RideBar />}
      {!isKeyboardVisible && (
        <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
          {state.routes.map(({ key, name }, index) => {
            const tabName = name as keyof TabParams;
            const isSelected = index === state.index;
            const color = isSelected ? colors.heading : colors.secondary;
            return (
              <Touchable
                key={key}
                role="tab"
                aria-selected={isSelected}
                onPress={() => navigation.navigate(name)}
                style={styles.tab}
              >
                <View style={[styles.pill, isSelected && styles.selectedPill]}>
                  <Icon
                    name={isSelected ? ICONS[tabName] : `${ICONS[tabName]}-outline`}
                    size={21}
                    color={color}
                  />
                  <View style={styles.badge}>
                    <CountBadge count={Number(descriptors[key]?.options.tabBarBadge ?? 0)} />
                  </View>
                </View>
                <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
                  {t(`common.tabs.${tabName}`)}
                </Text>
              </Touchable>
            );
          })}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  pill: {
    width: 52,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  selectedPill: { backgroundColor: colors.accent },
  badge: { position: 'absolute', top: -spacing.xs, end: 0 },
});
