import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '../theme';
import { BackButton } from './Header';
import OfflineBanner from './OfflineBanner';
import Row from './Row';
import Screen from './Screen';
import ScrollContent from './ScrollContent';
import Text from './Text';

/** How far the content overlaps the bottom of the hero. */
export const HERO_OVERLAP = radii.sheet;

interface HeroScreenProps {
  /** Shown in the bar once the hero has scrolled away. */
  title: string;
  /** A photo or a map that fills its parent. */
  hero: ReactNode;
  /** Floating IconButtons. */
  actions?: ReactNode;
  footer?: ReactNode;
  onRefresh?: () => unknown;
  children: ReactNode;
}

/** The detail pattern: a photo or a map, with a white sheet of sections overlapping it. */
export default function HeroScreen({
  title,
  hero,
  actions,
  footer,
  onRefresh,
  children,
}: HeroScreenProps) {
  const insets = useSafeAreaInsets();
  const heroHeight = Math.min(330, useWindowDimensions().height * 0.4);
  const barHeight = insets.top + sizes.header;
  const [isBarOpaque, setIsBarOpaque] = useState(false);
  return (
    <Screen footer={footer} background={colors.card}>
      <ScrollContent
        isFlush
        onRefresh={onRefresh}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsBarOpaque(nativeEvent.contentOffset.y > heroHeight - HERO_OVERLAP - barHeight)
        }
      >
        <View style={{ height: heroHeight }}>{hero}</View>
        <View style={styles.sheet}>
          <OfflineBanner />
          <View style={styles.content}>{children}</View>
        </View>
      </ScrollContent>
      <Row
        style={[
          styles.bar,
          { paddingTop: insets.top, height: barHeight },
          isBarOpaque && styles.opaqueBar,
        ]}
      >
        <BackButton isFloating />
        <View style={styles.title}>
          {isBarOpaque && (
            <Text variant="header" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {title}
            </Text>
          )}
        </View>
        {actions}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sheet: {
    marginTop: -HERO_OVERLAP,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  content: { gap: spacing.gutter + spacing.xs, padding: spacing.gutter + spacing.xs },
  bar: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  opaqueBar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
    pointerEvents: 'auto',
  },
  title: { flex: 1, pointerEvents: 'none' },
});
