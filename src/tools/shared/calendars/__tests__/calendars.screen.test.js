import { screen } from '@testing-library/react-native';

import { photoCalendarTool } from '~/tools/photoCalendar';

import {
    addLibraryPhotos,
    choosePhotos,
    getEditor,
    getEditorState,
    openTab,
    openTool,
    pinchCanvas,
    runWithPreviewFrame,
    saveCreation,
} from '../../../../../test/editor/editorActions';
import { limitRenderSize } from '../../../../../test/editor/limitRenderSize';
import { createScenePhoto, createSolidPhoto } from '../../../../../test/pixels/photoFactories';
import { pressControl, renderApp } from '../../../../../test/renderApp';
import { createTestServices } from '../../../../../test/services/createTestServices';
import { listSlotPhotos, MONTH_INDICES } from '../monthPhotos';

const RENDER_EDGE_PX = 32;
const MAY_INDEX = 4;

async function openCalendarAtMay() {
    const photos = ['red', 'lime', 'blue'].map(color => createSolidPhoto({ color }));
    const app = await openTool(photoCalendarTool, { photos, maxRenderEdgePx: RENDER_EDGE_PX });
    await runWithPreviewFrame(() => getEditor().session.updateParams({ year: 2027, startMonthIndex: 0 }));
    await openTab(app.user, 'Photos');
    await pressControl(app.user, 'May', 'radio');
    return app;
}

function listMonthFileNames() {
    return listSlotPhotos(getEditorState()).map(photo => photo.fileName);
}

test('a locked tile opens its tool after a purchase', async () => {
    const services = createTestServices({ isSignedIn: true });
    addLibraryPhotos(services, [createScenePhoto()]);
    limitRenderSize(RENDER_EDGE_PX);
    const { user } = await renderApp({ services });

    await pressControl(user, 'Glass Calendar, needs PRO');
    await pressControl(user, /^Buy PRO/);
    await choosePhotos(user, 1);

    expect(screen.getByLabelText('Glass Calendar preview')).toBeOnTheScreen();
});

test('the first month, year, first weekday and paper are saved with the creation', async () => {
    const { user, services } = await openCalendarAtMay();

    await openTab(user, 'Months');
    await pressControl(user, 'Sep', 'radio');
    await pressControl(user, 'Next year');
    await pressControl(user, 'Sun', 'radio');
    await openTab(user, 'Page');
    await pressControl(user, 'US Letter', 'radio');

    const { params } = await saveCreation(user, services, 'This month');
    expect(params).toMatchObject({ startMonthIndex: 8, year: 2028, firstWeekday: 0, paperSize: 'letter' });
});

test('Replace changes the photo of the shown month only', async () => {
    const { user } = await openCalendarAtMay();
    const previousFileNames = listMonthFileNames();

    await pressControl(user, 'Replace');
    await choosePhotos(user, 1);

    expect(MONTH_INDICES.filter(index => listMonthFileNames()[index] !== previousFileNames[index])).toEqual([MAY_INDEX]);
});

test('Later swaps the photos of two months', async () => {
    const { user } = await openCalendarAtMay();
    const [mayFileName, juneFileName] = listMonthFileNames().slice(MAY_INDEX);

    await pressControl(user, 'Later');

    expect(listMonthFileNames().slice(MAY_INDEX, MAY_INDEX + 2)).toEqual([juneFileName, mayFileName]);
});

test('Crop applies to the photo of the shown month', async () => {
    const { user } = await openCalendarAtMay();

    await openTab(user, 'Crop');
    await pinchCanvas(2);

    expect(getEditorState().photos.map(photo => photo.crop?.zoom)).toEqual([undefined, 2, undefined]);
});

test('Reset on the Crop tab keeps the year', async () => {
    const { user } = await openCalendarAtMay();
    await openTab(user, 'Months');
    await pressControl(user, 'Previous year');
    await openTab(user, 'Crop');
    await pinchCanvas(2);

    await pressControl(user, /^Reset/);

    expect(getEditorState().photos[1].crop).toBeUndefined();
    expect(getEditorState().params.year).toBe(2026);
});

test('Whole year selects a PDF of twelve months', async () => {
    const { user } = await openCalendarAtMay();
    await pressControl(user, 'Export');

    await pressControl(user, 'Whole year', 'radio');

    expect(getEditorState().outputFormat).toBe('pdf');
    expect(screen.getByText('January 2027 – December 2027')).toBeOnTheScreen();
});

test('a caption applies only to the photo of its month', async () => {
    const { user } = await openCalendarAtMay();
    await user.paste(screen.getByLabelText('Caption'), 'Low tide');

    await pressControl(user, 'June', 'radio');

    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('');
    expect(getEditorState().photos.map(photo => photo.caption)).toEqual([undefined, 'Low tide', undefined]);
});

test.each(['Next page', 'Later'])('%s selects the next month', async buttonName => {
    const { user } = await openCalendarAtMay();

    await pressControl(user, buttonName);

    expect(screen.getByRole('radio', { name: 'June' })).toBeChecked();
});
