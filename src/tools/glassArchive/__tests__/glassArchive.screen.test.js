import { fireEvent, screen } from '@testing-library/react-native';

import { glassArchiveTool } from '..';
import { choosePhotos, getEditorState, openTool, saveCreation } from '../../../../test/editor/editorActions';
import { getMeanColor } from '../../../../test/pixels/measurePixels';
import { createSolidPhoto } from '../../../../test/pixels/photoFactories';
import { decodePixels } from '../../../../test/pixels/renderPixels';
import { pressControl } from '../../../../test/renderApp';
import { createTestServices } from '../../../../test/services/createTestServices';
import { listArchiveMonths } from '../archiveMonths';

const PHOTO_COLORS = ['red', 'lime', 'blue'];

function openArchive(captureDates) {
    const photos = captureDates.map((capturedOn, index) => createSolidPhoto({ color: PHOTO_COLORS[index], capturedOn }));
    return openTool(glassArchiveTool, {
        photos,
        services: createTestServices({ isSignedIn: true, isPro: true }),
    });
}

async function pickDate(user, buttonName, isoDate) {
    await pressControl(user, buttonName);
    fireEvent.changeText(screen.getByLabelText('Selected date'), isoDate);
    await pressControl(user, 'OK');
}

function listCaptureDates() {
    return getEditorState().photos.map(photo => photo.capturedOn);
}

test('the archive opens on a photo without a date', async () => {
    await openArchive(['2026-06-14', null, '2026-07-02']);

    expect(screen.getByText('Undated · 3 of 3')).toBeOnTheScreen();
});

test('setting the date of a photo moves it to that month', async () => {
    const { user } = await openArchive(['2026-06-14', null, '2026-07-02']);

    await pickDate(user, 'Set date', '2026-06-03');

    expect(screen.getByText('June 2026 · 1 of 2')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Photo 1, 3 Jun 2026' })).toBeChecked();
});

test('after one photo is dated, the next without a date is selected', async () => {
    const { user } = await openArchive([null, null]);

    await pickDate(user, 'Set date', '2026-06-03');

    expect(screen.getByRole('radio', { name: 'Photo 2, no date' })).toBeChecked();
});

test('Date all gives one date to the photos that have none', async () => {
    const { user } = await openArchive([null, '2026-07-02', null]);

    await pickDate(user, 'Date all 2', '1998-12-25');

    expect(listCaptureDates()).toEqual(['1998-12-25', '2026-07-02', '1998-12-25']);
});

test('Remove deletes the photo of the month on screen', async () => {
    const { user } = await openArchive(['2026-06-14', '2026-07-02', '2026-08-09']);
    await pressControl(user, 'Next page');

    await pressControl(user, 'Remove');

    expect(listCaptureDates()).toEqual(['2026-06-14', '2026-08-09']);
    expect(screen.getByText('August 2026 · 2 of 2')).toBeOnTheScreen();
});

test('Add shows the month of the added photo', async () => {
    const { user } = await openArchive(['2026-06-14', '2026-07-02']);
    await pressControl(user, 'Next page');

    await pressControl(user, 'Add');
    await choosePhotos(user, 1);

    expect(await screen.findByText('June 2026 · 1 of 2')).toBeOnTheScreen();
    expect(listCaptureDates()).toHaveLength(3);
});

test('Cover makes the selected photo the cover of its month', async () => {
    const { user } = await openArchive(['2026-06-14', '2026-06-20']);
    await pressControl(user, 'Photo 2, 20 Jun 2026', 'radio');

    await pressControl(user, 'Cover');

    const [{ coverIndex }] = listArchiveMonths(getEditorState().photos);
    expect(listCaptureDates()[coverIndex]).toBe('2026-06-20');
});

test('This month exports the card on screen', async () => {
    const { user, services } = await openArchive(['2026-06-14', '2026-07-02']);
    await pressControl(user, 'Photo 2, 2 Jul 2026', 'radio');

    const creation = await saveCreation(user, services, 'This month');

    const [red, green] = getMeanColor(decodePixels(await services.mediaStore.readFile(creation.outputUri)));
    expect(green - red).toBeGreaterThan(150);
});
