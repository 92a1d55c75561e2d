import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { useDevice } from '../../hooks/useRuntime';
import { colors } from '../../theme';
import { formatDate } from '../../utils/dates';
import Icon from '../Icon';
import IconButton from '../IconButton';
import { inputStyles } from '../Input';
import Row from '../Row';
import Text from '../Text';
import Touchable from '../Touchable';
import Field from './Field';
import type { BoundFieldProps } from './Field';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

interface DateFieldProps<Values extends FieldValues, Output> extends BoundFieldProps<
  Values,
  Output
> {
  /** The value is `2027-01-10` or `07:30`, with no time zone; null while empty. */
  mode?: 'date' | 'time';
  minimum?: string;
  maximum?: string;
}

export default function DateField<Values extends FieldValues, Output>({
  control,
  name,
  mode = 'date',
  minimum,
  maximum,
  ...labelProps
}: DateFieldProps<Values, Output>) {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useDevice().views;
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const value: string | null | undefined = field.value;
  const parseValue = (text?: string | null) =>
    text ? parse(text, PATTERNS[mode], new Date()) : undefined;
  const shownValue = value && mode === 'date' ? formatDate(value, 'dayMonthYear') : value;
  const text =
    shownValue || t(mode === 'date' ? 'common.form.chooseDate' : 'common.form.chooseTime');

  const handlePress = () => {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  };

  return (
    <Field {...labelProps} error={fieldState.error?.message}>
      <Row>
        <Touchable
          aria-label={`${labelProps.label}: ${text}`}
          aria-expanded={isOpen}
          onPress={handlePress}
          style={[inputStyles.frame, styles.fill, fieldState.invalid && inputStyles.invalid]}
        >
          <Icon
            name={mode === 'date' ? 'calendar-outline' : 'time-outline'}
            size={20}
            color={colors.secondary}
          />
          <Text color={value ? colors.heading : colors.secondary} style={styles.fill}>
            {text}
          </Text>
        </Touchable>
        {labelProps.isOptional && !!value && (
          <IconButton
            icon="close"
            label={t('common.actions.clear')}
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
      {isOpen && (
        <DatePicker
          mode={mode}
          locale={i18n.language}
          value={parseValue(value) ?? parseValue(minimum) ?? new Date()}
          minimumDate={parseValue(minimum)}
          maximumDate={parseValue(maximum)}
          onChange={(date) => field.onChange(format(date, PATTERNS[mode]))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
