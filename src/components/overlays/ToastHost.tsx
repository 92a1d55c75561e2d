import { createContext, use, useEffect, useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { getErrorMessage } from '../../i18n/errorMessages';
import { colors, radii, shadows, sizes, spacing, tones } from '../../theme';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';
import { useCurrentPlacement } from './distressPlacement';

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

interface ToastProps {
  message: string;
  kind: ToastKind;
}

function Toast({ message, kind }: ToastProps) {
  const { edge, offset } = useCurrentPlacement();
  // Above the distress button, or above a footer when the button is at the top.
  const bottom =
    edge === 'bottom'
      ? offset + sizes.largeTouchTarget + spacing.md
      : sizes.distressClearance + spacing.gutter;
  const isError = kind === 'error';
  return (
    <Row style={[styles.toast, isError && styles.error, { bottom }]}>
      <Icon name={ICONS[kind]} color={isError ? colors.onDark : colors.accent} />
      <Text variant="cardTitle" color={colors.onDark} style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

export default function ToastHost({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastProps | null>(null);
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
      {toast && <Toast {...toast} />}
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
