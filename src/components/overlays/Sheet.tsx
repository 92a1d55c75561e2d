import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '../../theme';
import IconButton from '../IconButton';
import Row from '../Row';
import Text from '../Text';

interface SheetProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

/** A bottom sheet for `useOverlay`, as tall as its content. */
export default function Sheet({ title, onDismiss, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <BottomSheet
      enablePanDownToClose
      // Otherwise a screen reader treats the whole sheet as one element.
      accessible={false}
      topInset={insets.top + sizes.distressClearance - spacing.gutter}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onClose={() => onDismiss()}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + spacing.gutter }}
      >
        <Row>
          <Text variant="header" role="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.actions.close')} onPress={onDismiss} />
        </Row>
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: radii.sheet, backgroundColor: colors.card },
  handle: { width: 40, backgroundColor: colors.border },
  content: { gap: spacing.gutter, paddingHorizontal: spacing.gutter },
  title: { flex: 1 },
});
