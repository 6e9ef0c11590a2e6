import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function createPicker(props) {
  return (
    <DateTimePicker
      value={new Date(0)}
      mode="date"
      onChange={jest.fn()}
      onClose={jest.fn()}
      {...props}
    />
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

it("does not reopen Android's dialog when its parent renders again", () => {
  render(createPicker()).rerender(createPicker({ value: new Date(1) }));
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('reports the chosen date before it closes', () => {
  const calls = [];
  render(
    createPicker({
      onChange: date => calls.push(date),
      onClose: () => calls.push('close'),
    }),
  );
  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(5));
  expect(calls).toEqual([new Date(5), 'close']);
});
