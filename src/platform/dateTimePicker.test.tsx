import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { DateTime } from 'luxon';
import { Platform } from 'react-native';

import { createDateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

beforeEach(() => {
  jest.clearAllMocks();
});

async function renderPicker(os, mode = 'date', value = '2027-03-23') {
  jest.replaceProperty(Platform, 'OS', os);
  const { PickerView, presentation } = createDateTimePicker();
  const props = { mode, value, onChange: jest.fn(), onDismiss: jest.fn() };
  await render(<PickerView {...props} />);
  const [options] = (os === 'ios' ? NativePicker : DateTimePickerAndroid.open).mock.lastCall;
  return { PickerView, presentation, props, options };
}

/** The native pickers use `timeZoneName`, or the device's zone without it. */
function getDisplayedValue(options, deviceZone) {
  return DateTime.fromJSDate(options.value, { zone: options.timeZoneName ?? deviceZone });
}

function selectValue(options, deviceZone, fields) {
  options.onValueChange({}, getDisplayedValue(options, deviceZone).set(fields).toJSDate());
}

describe.each([
  ['ios', 'inline'],
  ['android', 'dialog'],
])('on %s', (os, expectedPresentation) => {
  test(`the presentation is ${expectedPresentation}`, async () => {
    expect((await renderPicker(os)).presentation).toBe(expectedPresentation);
  });

  describe.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])('in %s', (deviceZone) => {
    test('displays the given date', async () => {
      const { options } = await renderPicker(os);
      expect(getDisplayedValue(options, deviceZone).toISODate()).toBe('2027-03-23');
    });

    test('reports the selected date', async () => {
      const { options, props } = await renderPicker(os);
      selectValue(options, deviceZone, { month: 4, day: 1 });
      expect(props.onChange).toHaveBeenCalledWith('2027-04-01');
    });

    test('reports the selected time', async () => {
      const { options, props } = await renderPicker(os, 'time', '09:30');
      selectValue(options, deviceZone, { hour: 2 });
      expect(props.onChange).toHaveBeenCalledWith('02:30');
    });
  });

  test('offers the years 1990 to 2100', async () => {
    expect((await renderPicker(os)).options).toMatchObject({
      minimumDate: new Date('1990-01-01T00:00:00Z'),
      maximumDate: new Date('2100-12-31T23:59:59Z'),
    });
  });
});

describe('the Android dialog', () => {
  test.each([
    ['1989-12-31', '1990-01-01'],
    ['2101-01-01', '2100-12-31'],
  ])('clamps %s to %s', async (selectedDate, expectedDate) => {
    const { options, props } = await renderPicker('android');
    options.onValueChange({}, new Date(selectedDate));
    expect(props.onChange).toHaveBeenCalledWith(expectedDate);
  });

  test.each(['onDismiss', 'onError'])('reports %s as a dismissal', async (eventName) => {
    const { options, props } = await renderPicker('android');
    options[eventName]();
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('uses a new callback without opening again', async () => {
    const { PickerView, options, props } = await renderPicker('android');
    const onChange = jest.fn();

    await screen.rerender(<PickerView {...props} onChange={onChange} />);
    options.onValueChange({}, options.value);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(onChange).toHaveBeenCalledWith('2027-03-23');
  });

  test('closes when it unmounts', async () => {
    await renderPicker('android');
    await screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
