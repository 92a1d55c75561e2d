import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../theme';
import IconButton from '../IconButton';

interface FullScreenOverlayProps {
  onClose: () => void;
  children: ReactNode;
}

/** Edge-to-edge content for `useOverlay`, with a close button opposite the distress button. */
export default function FullScreenOverlay({ onClose, children }: FullScreenOverlayProps) {
  const { t } = useTranslation();
  const top = useSafeAreaInsets().top + spacing.md;
  return (
    <View style={styles.overlay}>
      {children}
      <View style={[styles.close, { top }]}>
        <IconButton isFloating icon="close" label={t('common.actions.close')} onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, overflow: 'hidden', backgroundColor: colors.dark },
  close: { position: 'absolute', start: spacing.gutter },
});
