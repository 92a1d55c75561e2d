import { createContext, use, useEffect, useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorMessage } from '../../i18n/errorMessages';
import { colors, radii, shadows, sizes, spacing, tones } from '../../theme';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';

const DURATIONS_MS = { success: 3000, info: 4000, error: 6000 };
const ICONS = {
  success: 'checkmark-circle',
  info: 'information-circle',
  error: 'alert-circle',
} as const;

type ToastKind = keyof typeof ICONS;

interface Toasts {
  show(message: string, kind?: ToastKind): void;
  /** Translates an ApiError, or any other cause. */
  showError(cause: unknown): void;
}

const ToastContext = createContext<Toasts | null>(null);

export function useToast(): Toasts {
  const toasts = use(ToastContext);
  if (!toasts) throw new Error('useToast requires a ToastHost');
  return toasts;
}

export default function ToastHost({ children }: { children: ReactNode }) {
  const top = useSafeAreaInsets().top + sizes.header + spacing.gutter;
  const [toast, setToast] = useState<{ message: string; kind: ToastKind } | null>(null);
  const toasts = useMemo<Toasts>(
    () => ({
      show: (message, kind = 'success') => setToast({ message, kind }),
      showError: (cause) => setToast({ message: getErrorMessage(cause), kind: 'error' }),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={toasts}>
      {children}
      {toast && (
        <Row style={[styles.toast, toast.kind === 'error' && styles.error, { top }]}>
          <Icon
            name={ICONS[toast.kind]}
            color={toast.kind === 'error' ? colors.onDark : colors.accent}
          />
          <Text variant="cardTitle" color={colors.onDark} style={styles.message}>
            {toast.message}
          </Text>
        </Row>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: spacing.gutter,
    end: spacing.gutter,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.dark,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  error: { backgroundColor: tones.red.text },
  message: { flex: 1 },
});
