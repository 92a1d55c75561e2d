import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing, tones } from '../../theme';
import Input from '../Input';
import type { InputProps } from '../Input';
import Text from '../Text';
import Field from './Field';
import type { BoundFieldProps } from './Field';

interface TextFieldProps<Values extends FieldValues, Output>
  extends
    BoundFieldProps<Values, Output>,
    Omit<InputProps, 'value' | 'onChangeText' | 'maxLength'> {
  /** Shows a counter. Longer text is refused on submit, never cut, so a paste loses nothing. */
  counterLimit?: number | null;
}

export default function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isLabelHidden,
  isOptional,
  hint,
  counterLimit,
  style,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const value: string = field.value ?? '';
  return (
    <Field {...{ label, isLabelHidden, isOptional, hint }} error={fieldState.error?.message}>
      <View>
        <Input
          ref={field.ref}
          aria-label={label}
          value={value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          hasError={fieldState.invalid}
          style={[inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {!!counterLimit && (
          <Text
            variant="metadata"
            color={value.length > counterLimit ? tones.red.text : undefined}
            style={styles.counter}
          >
            {`${value.length}/${counterLimit}`}
          </Text>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, marginBottom: spacing.section },
  counter: { position: 'absolute', bottom: spacing.xs, end: spacing.md, pointerEvents: 'none' },
});
