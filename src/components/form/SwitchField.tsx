import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';

import Field from './Field';
import type { BoundFieldProps } from './Field';
import SwitchRow from './SwitchRow';

export default function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: BoundFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} isLabelHidden error={fieldState.error?.message}>
      <SwitchRow label={label} hint={hint} value={!!field.value} onChange={field.onChange} />
    </Field>
  );
}
