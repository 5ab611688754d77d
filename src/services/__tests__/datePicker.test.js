import { Platform } from 'react-native';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import OverlayHost from '~/components/overlays/OverlayHost';

import { renderWithServices } from '../../../test/renderWithServices';
import { createDatePicker } from '../createDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'DateTimePicker',
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

function createPlatformPicker(platform) {
    const replacedProperty = jest.replaceProperty(Platform, 'OS', platform);
    const datePicker = createDatePicker();
    replacedProperty.restore();
    return datePicker;
}

// The dialog's fade would otherwise update state after its test.
beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

test("Android's dialog stays open across renders and confirms through the newest callback", () => {
    const onConfirm = jest.fn();
    const { DatePickerDialog } = createPlatformPicker('android');
    render(<DatePickerDialog isoDate="2027-03-01" onConfirm={jest.fn()} />);
    screen.rerender(<DatePickerDialog isoDate="2027-03-01" onConfirm={onConfirm} />);

    const [[{ value, onValueChange }], ...laterCalls] = DateTimePickerAndroid.open.mock.calls;
    onValueChange({}, value);

    expect(laterCalls).toEqual([]);
    expect(onConfirm).toHaveBeenCalledWith('2027-03-01');
});

test("iOS's dialog confirms the local day that the wheels show", async () => {
    const onConfirm = jest.fn();
    const { DatePickerDialog } = createPlatformPicker('ios');
    renderWithServices(
        <PaperProvider>
            <OverlayHost>
                <DatePickerDialog isoDate="2027-03-01" onConfirm={onConfirm} />
            </OverlayHost>
        </PaperProvider>,
    );

    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(2027, 11, 31, 23, 59));
    fireEvent.press(await screen.findByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([['2027-12-31']]);
});

test("Android's time dialog starts at the given local time and confirms the chosen one", () => {
    const onConfirm = jest.fn();
    const { TimePickerDialog } = createPlatformPicker('android');
    render(<TimePickerDialog isoTime="09:05" onConfirm={onConfirm} />);

    const [{ mode, value, onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    onValueChange({}, new Date(2027, 2, 1, 21, 45));

    expect([mode, value.getHours(), value.getMinutes()]).toEqual(['time', 9, 5]);
    expect(onConfirm).toHaveBeenCalledWith('21:45');
});
