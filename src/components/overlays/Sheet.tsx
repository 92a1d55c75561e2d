import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type { BottomSheetBackdropProps, BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { createContext, use, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '../../theme';
import IconButton from '../IconButton';
import Row from '../Row';
import Text from '../Text';

interface SheetProps {
  title: string;
  onDismiss: () => void;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      opacity={1}
      style={[props.style, styles.backdrop]}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

// `footerComponent` takes no props of ours, and a new component on each render would remount.
const FooterContext = createContext<ReactNode>(null);

function Footer(props: BottomSheetFooterProps) {
  return <BottomSheetFooter {...props}>{use(FooterContext)}</BottomSheetFooter>;
}

/** A bottom sheet for `useOverlay`, as tall as its content. */
export default function Sheet({ title, onDismiss, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const spacerHeight = footer ? footerHeight : insets.bottom;
  const footerView = (
    <View
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
    >
      {footer}
    </View>
  );
  return (
    <FooterContext value={footerView}>
      <BottomSheet
        enablePanDownToClose
        // Otherwise a screen reader treats the whole sheet as one element.
        accessible={false}
        topInset={insets.top + sizes.distressClearance - spacing.gutter}
        backdropComponent={Backdrop}
        footerComponent={footer ? Footer : undefined}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
        onClose={() => onDismiss()}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Row>
            <Text variant="header" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.actions.close')} onPress={onDismiss} />
          </Row>
          {children}
          <View style={{ height: spacerHeight }} />
        </BottomSheetScrollView>
      </BottomSheet>
    </FooterContext>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.scrim },
  background: { borderRadius: radii.sheet, backgroundColor: colors.card },
  handle: { width: 40, backgroundColor: colors.border },
  content: { gap: spacing.gutter, paddingHorizontal: spacing.gutter },
  title: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
});
