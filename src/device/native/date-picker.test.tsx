/** Runs the picker's own JavaScript, and checks what reaches its native view and module. */
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Platform, Pressable, TurboModuleRegistry } from 'react-native';

const dialogModule = { getConstants: () => ({}), open: jest.fn() };
const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name) => (/^RNC.*Picker$/.test(name) ? dialogModule : getEnforcing(name)));
// The picker looks up its native modules on import, so it must load after the mock above.
const { nativeDatePicker } = jest.requireActual<typeof import('./date-picker')>('./date-picker');

const VALUE = new Date('2027-01-16T12:00:00Z');
const MINIMUM_DATE = new Date('2027-01-11T12:00:00Z');
const PICKED_DATE = new Date('2027-01-20T12:00:00Z');
const NATIVE_OPTIONS = { minimumDate: MINIMUM_DATE.getTime(), timeZoneName: 'Europe/London' };

async function renderField() {
  const onChange = jest.fn();
  await render(
    <nativeDatePicker.Field
      label="From"
      value={VALUE}
      minimumDate={MINIMUM_DATE}
      timeZone="Europe/London"
      colorScheme="dark"
      accentColor="#e1a566"
      onChange={onChange}
      renderButton={(openDialog) => <Pressable role="button" onPress={openDialog} />}
    />,
  );
  return onChange;
}

if (Platform.OS === 'ios') {
  test('shows a compact date picker in the museum’s time zone', async () => {
    await renderField();

    expect(screen.getByLabelText('From').props).toMatchObject({
      ...NATIVE_OPTIONS,
      date: VALUE.getTime(),
      mode: 'date',
      displayIOS: 'compact',
    });
  });

  test('reports the picked date', async () => {
    const onChange = await renderField();

    await fireEvent(screen.getByLabelText('From'), 'change', {
      nativeEvent: { timestamp: PICKED_DATE.getTime() },
    });

    expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
  });
} else {
  async function answerDialog(action: 'dateSetAction' | 'dismissedAction') {
    dialogModule.open.mockResolvedValue({ action, timestamp: PICKED_DATE.getTime() });
    const onChange = await renderField();
    await userEvent.press(screen.getByRole('button'));
    return onChange;
  }

  test('opens the dialog in the museum’s time zone', async () => {
    await answerDialog('dismissedAction');

    expect(dialogModule.open).toHaveBeenCalledWith(
      expect.objectContaining({ ...NATIVE_OPTIONS, value: VALUE.getTime() }),
    );
  });

  test('reports the picked date', async () => {
    expect(await answerDialog('dateSetAction')).toHaveBeenCalledWith(PICKED_DATE);
  });

  test('reports nothing when the dialog is dismissed', async () => {
    expect(await answerDialog('dismissedAction')).not.toHaveBeenCalled();
  });
}
