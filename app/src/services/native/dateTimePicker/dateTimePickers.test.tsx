import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, renderAsync, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';

const PICKED_TIME = new Date('2000-01-01T06:45:00Z');
const CHANGE_EVENT = { nativeEvent: { timestamp: PICKED_TIME.getTime() } };

let props;

beforeEach(() => {
  props = {
    mode: 'time',
    title: 'Reminder time',
    value: '19:00',
    onPick: jest.fn(),
    onCancel: jest.fn(),
  };
});

describe('on iOS', () => {
  beforeEach(() =>
    renderAsync(
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <IosDateTimePicker {...props} />
      </SafeAreaInsetsContext>,
    ),
  );

  function moveWheels() {
    fireEvent(screen.UNSAFE_getByProps({ displayIOS: 'spinner' }), 'change', CHANGE_EVENT);
  }

  test('Done picks the value on the wheels', () => {
    moveWheels();
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(props.onPick.mock.calls).toEqual([['06:45']]);
  });

  test('Done picks the initial value if the wheels were not moved', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(props.onPick).toHaveBeenCalledWith('19:00');
  });

  test('Close cancels without picking', () => {
    moveWheels();
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    expect(props.onCancel).toHaveBeenCalled();
    expect(props.onPick).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
  const dismissDialog = jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);
  const getDialogOptions = () => openDialog.mock.lastCall[0];

  beforeEach(() => {
    jest.clearAllMocks();
    render(<AndroidDateTimePicker {...props} />);
  });

  test('confirming the dialog picks its value', () => {
    getDialogOptions().onValueChange(CHANGE_EVENT, PICKED_TIME);
    expect(props.onPick).toHaveBeenCalledWith('06:45');
  });

  test.each(['onDismiss', 'onError'])("the dialog's %s cancels", (callbackName) => {
    getDialogOptions()[callbackName]();
    expect(props.onCancel).toHaveBeenCalled();
  });

  test('a parent render does not reopen the dialog', () => {
    screen.rerender(<AndroidDateTimePicker {...props} onPick={jest.fn()} onCancel={jest.fn()} />);
    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  test('unmounting dismisses the dialog', () => {
    screen.unmount();
    expect(dismissDialog).toHaveBeenCalledWith('time');
  });
});
