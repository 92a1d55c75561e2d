import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAppSelector } from '../stores/hooks';
import { colors, spacing } from '../theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** True on a screen whose writes bypass the outbox. */
export const NeedsConnectionContext = createContext(false);

export default function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const needsConnection = use(NeedsConnectionContext);
  const isShown = useAppSelector(({ network, session }) => !network.isOnline && session.isSignedIn);
  if (!isShown) return null;
  return (
    <Row aria-live="polite" style={[styles.banner, style]}>
      <Icon name="cloud-offline-outline" size={18} color={colors.onDark} />
      <Text variant="label" color={colors.onDark} style={styles.text}>
        {t(needsConnection ? 'common.offlineReadOnly' : 'common.offline')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.gutter, paddingVertical: 10, backgroundColor: colors.panel },
  text: { flex: 1 },
});
