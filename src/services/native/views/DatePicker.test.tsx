import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import DatePicker from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const createProps = () => ({
  mode: 'date',
  value: new Date(0),
  locale: 'he',
  onChange: jest.fn(),
  onClose: jest.fn(),
});

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
});

it('does not reopen the Android dialog on a render', () => {
  render(<DatePicker {...createProps()} />).rerender(<DatePicker {...createProps()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('reports the date that was confirmed in the Android dialog, and closes', () => {
  const props = createProps();
  render(<DatePicker {...props} />);

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(86_400_000));

  expect(props.onChange).toHaveBeenCalledWith(new Date(86_400_000));
  expect(props.onClose).toHaveBeenCalledTimes(1);
});

it('selects the value that the iOS picker opens with', () => {
  Platform.OS = 'ios';
  const props = createProps();

  render(<DatePicker {...props} />);

  expect(props.onChange).toHaveBeenCalledWith(new Date(0));
});
