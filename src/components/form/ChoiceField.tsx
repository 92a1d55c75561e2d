import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';

import Choices from './Choices';
import type { ChoicesProps } from './Choices';
import Field from './Field';
import type { BoundFieldProps } from './Field';

type ChoiceFieldProps<Values extends FieldValues, Output> = BoundFieldProps<Values, Output> &
  Pick<ChoicesProps<string>, 'choices' | 'allowsMultiple' | 'tileColumnCount'>;

/** The value is a list with `allowsMultiple`. Pressing an optional single choice again clears it. */
export default function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  choices,
  allowsMultiple,
  tileColumnCount,
  ...labelProps
}: ChoiceFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const selectedValues: string[] = allowsMultiple ? (field.value ?? []) : [field.value];

  const handlePress = (value: string) => {
    const isSelected = selectedValues.includes(value);
    if (!allowsMultiple) field.onChange(isSelected && labelProps.isOptional ? null : value);
    else if (isSelected) field.onChange(selectedValues.filter((other) => other !== value));
    else field.onChange([...selectedValues, value]);
  };

  return (
    <Field {...labelProps} error={fieldState.error?.message}>
      <Choices
        {...{ choices, selectedValues, allowsMultiple, tileColumnCount }}
        label={labelProps.label}
        onPress={handlePress}
      />
    </Field>
  );
}
