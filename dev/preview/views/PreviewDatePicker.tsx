import { format, isValid, parse, set } from 'date-fns';

import type { DatePickerProps } from '../../../src/services/views';
import { colors, fonts } from '../../../src/theme';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Stays open after a change, like the inline picker of iOS. Enter and Escape close it. */
export default function PreviewDatePicker(props: DatePickerProps) {
  const { mode, value, minimumDate, maximumDate, locale, onChange, onClose } = props;
  const pattern = PATTERNS[mode];

  const handleChange = (text: string) => {
    const parsed = parse(text, pattern, value);
    if (!isValid(parsed)) return;
    const time = { hours: value.getHours(), minutes: value.getMinutes() };
    onChange(mode === 'date' ? set(parsed, time) : parsed);
  };

  return (
    <input
      data-testid="date-picker"
      type={mode}
      lang={locale}
      dir="ltr"
      autoFocus
      defaultValue={format(value, pattern)}
      min={mode === 'date' && minimumDate ? format(minimumDate, pattern) : undefined}
      max={mode === 'date' && maximumDate ? format(maximumDate, pattern) : undefined}
      onChange={({ target }) => target.validity.valid && handleChange(target.value)}
      onKeyDown={({ key }) => (key === 'Enter' || key === 'Escape') && onClose()}
      style={{
        marginTop: 8,
        padding: 12,
        border: `1px solid ${colors.accent}`,
        borderRadius: 4,
        font: `15px ${fonts.medium}`,
      }}
    />
  );
}
