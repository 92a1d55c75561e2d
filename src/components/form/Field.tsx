import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, tones } from '../../theme';
import Metadata from '../Metadata';
import Text from '../Text';
import { useFieldRef } from './useScrollToError';

export interface FieldLabelProps {
  label: string;
  /** For a field that a Section's title already names; screen readers still hear the label. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
}

/** The props of every field that is bound to a form. */
export interface BoundFieldProps<Values extends FieldValues, Output> extends FieldLabelProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

interface FieldProps extends FieldLabelProps {
  error?: string;
  children: ReactNode;
}

export function FieldError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <View role="alert" aria-live="polite">
      <Metadata icon="alert-circle" label={message} color={tones.red.text} />
    </View>
  );
}

export default function Field({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  children,
}: FieldProps) {
  const { t } = useTranslation();
  const ref = useFieldRef(!!error);
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" color={colors.body}>
          {isOptional ? t('common.form.optional', { label }) : label}
        </Text>
      )}
      {children}
      <FieldError message={error} />
      {!!hint && !error && <Text variant="metadata">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm - 2 },
});
