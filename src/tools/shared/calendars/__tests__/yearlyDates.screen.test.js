import { screen, waitFor } from '@testing-library/react-native';

import { AppError } from '~/errors/AppError';
import { photoCalendarTool } from '~/tools/photoCalendar';

import {
    getEditor,
    getEditorState,
    openTab,
    openTool,
    runWithPreviewFrame,
    tapCanvas,
} from '../../../../../test/editor/editorActions';
import { pressControl } from '../../../../../test/renderApp';
import { loadYearlyDateParams } from '../yearlyDates/storedDates';

const JANUARY_13_POINT = { x: 0.37, y: 0.8 };

async function startBirthday() {
    const app = await openTool(photoCalendarTool);
    await runWithPreviewFrame(() => getEditor().session.updateParams({ year: 2027, startMonthIndex: 0 }));
    await tapCanvas(JANUARY_13_POINT);
    await app.user.paste(await screen.findByLabelText('Name'), 'Birthday');
    return app;
}

async function addBirthday() {
    const app = await startBirthday();
    await pressControl(app.user, 'Save');
    await openTab(app.user, 'Dates');
    return app;
}

async function expectDates(services, expectedDates) {
    await waitFor(async () => expect((await loadYearlyDateParams({ services })).yearlyDates).toMatchObject(expectedDates));
    expect(getEditorState().params.yearlyDates).toMatchObject(expectedDates);
}

test('a tapped day is stored by its lunar date', async () => {
    const { user, services } = await startBirthday();

    await pressControl(user, 'Same lunar date', 'radio');
    await pressControl(user, 'Save');

    await expectDates(services, [{ title: 'Birthday', calendarSystem: 'lunar', month: 12, day: 6 }]);
});

test('a second tap on the day lets its date be edited', async () => {
    const { user, services } = await addBirthday();

    await tapCanvas(JANUARY_13_POINT);
    await pressControl(user, 'Edit Birthday');
    await pressControl(user, '31', 'radio');
    await pressControl(user, 'Feb', 'radio');
    await pressControl(user, 'Save');

    await expectDates(services, [{ title: 'Birthday', calendarSystem: 'solar', month: 2, day: 29 }]);
});

test('Undo restores a removed date', async () => {
    const { user, services } = await addBirthday();
    await pressControl(user, 'Edit Birthday');
    await pressControl(user, 'Remove');
    await expectDates(services, []);

    await user.press(screen.getByText('Undo'));

    await expectDates(services, [{ title: 'Birthday', month: 1, day: 13 }]);
});

test('a deselected date is removed from the calendar and remains in the list', async () => {
    const { user } = await addBirthday();

    await pressControl(user, 'Birthday, 13 January', 'checkbox');

    expect(getEditorState().params.yearlyDates).toEqual([]);
    expect(screen.getByRole('checkbox', { name: 'Birthday, 13 January' })).not.toBeChecked();
});

test('a blank name shows an error', async () => {
    const { user } = await startBirthday();

    await user.paste(screen.getByLabelText('Name'), '  ');
    await pressControl(user, 'Save');

    expect(await screen.findByText('Give this date a name.')).toBeOnTheScreen();
});

test('a save that fails on a full disk can be repeated', async () => {
    const { user, services } = await startBirthday();
    const setItemsSpy = jest
        .spyOn(services.keyValueStore, 'setItems')
        .mockRejectedValue(new AppError('disk-full', 'ENOSPC'));
    await pressControl(user, 'Save');
    await screen.findByText(/out of storage/);

    setItemsSpy.mockRestore();
    await pressControl(user, 'Save');

    await expectDates(services, [{ title: 'Birthday' }]);
});

test('Close requires a confirmation before it discards a typed name', async () => {
    const { user } = await startBirthday();

    await pressControl(user, 'Close');

    expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});
