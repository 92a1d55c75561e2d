import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '../theme';
import IconButton from './IconButton';
import Text from './Text';

interface HeaderProps {
  title: string;
  hasBackButton: boolean;
  actions?: ReactNode;
}

export function BackButton({ isFloating }: { isFloating?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-back"
      label={t('common.actions.back')}
      isFloating={isFloating}
      onPress={() => navigation.goBack()}
    />
  );
}

export default function Header({ title, hasBackButton, actions }: HeaderProps) {
  const insets = useSafeAreaInsets();
  const sideStyle = [styles.side, !actions && styles.narrowSide];
  return (
    <View style={[styles.header, { paddingTop: insets.top, minHeight: insets.top + sizes.header }]}>
      <View style={[sideStyle, styles.back]}>{hasBackButton && <BackButton />}</View>
      <Text
        variant="header"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        isCentered
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[sideStyle, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  side: { flexDirection: 'row', flexGrow: 1, flexBasis: sizes.touchTarget * 2, flexShrink: 0 },
  narrowSide: { flexBasis: sizes.touchTarget },
  // It shrinks before the title does, so a long title moves off centre instead of being truncated.
  back: { flexShrink: 1000, minWidth: sizes.touchTarget },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
