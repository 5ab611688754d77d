import { screen } from '@testing-library/react-native';

import { formatDisplayDate, formatIsoDate } from '~/global/dates';
import { instantJournalTool } from '~/tools/instantJournal';
import { photoBackTool } from '~/tools/photoBack';

import { openTab, openTool, saveCreation } from '../../../../../test/editor/editorActions';
import { createScenePhoto } from '../../../../../test/pixels/photoFactories';
import { pressControl } from '../../../../../test/renderApp';

const FULL_CAPTION = `${'a'.repeat(59)}👨‍👩‍👧‍👦`;
const PHOTOS = ['2019-03-02', '2024-08-30'].map(capturedOn => createScenePhoto({ capturedOn }));

function openPrintTool(tool, photos = PHOTOS) {
    return openTool(tool, { photos, maxRenderEdgePx: 32 });
}

async function replacePhoto(user) {
    await openTab(user, 'Photo');
    await pressControl(user, 'Replace');
    await user.press((await screen.findAllByLabelText(/^Library photo/))[1]);
}

test('a caption of 59 letters and a family emoji counts as 60 characters and is exported', async () => {
    const { user, services } = await openPrintTool(instantJournalTool);
    await openTab(user, 'Caption');

    await user.paste(screen.getByPlaceholderText(/^A few words/), FULL_CAPTION);

    expect(screen.getByText('60 / 60', { includeHiddenElements: true })).toBeOnTheScreen();
    expect((await saveCreation(user, services)).params.caption).toBe(FULL_CAPTION);
});

test('the date is that of the photo, also after the photo is replaced', async () => {
    const { user } = await openPrintTool(photoBackTool);
    await openTab(user, 'Date');
    expect(screen.getByText('2 Mar 2019')).toBeOnTheScreen();

    await replacePhoto(user);
    await openTab(user, 'Date');

    expect(screen.getByText('30 Aug 2024')).toBeOnTheScreen();
});

test('a photo without a date gets today’s', async () => {
    const { user } = await openPrintTool(photoBackTool, [createScenePhoto()]);

    await openTab(user, 'Date');

    expect(screen.getByText(formatDisplayDate(formatIsoDate(new Date())))).toBeOnTheScreen();
});

test('a chosen date is exported, also after the photo is replaced', async () => {
    const { user, services } = await openPrintTool(photoBackTool);
    await openTab(user, 'Date');
    await pressControl(user, 'Date, 2 Mar 2019');
    await user.paste(screen.getByLabelText('Selected date'), '1987-10-05');
    await pressControl(user, 'OK');

    await replacePhoto(user);

    expect((await saveCreation(user, services)).params.date).toBe('1987-10-05');
});

test('the PDF layout previews the back and exports two pages', async () => {
    const { user, services } = await openPrintTool(photoBackTool);
    await openTab(user, 'Layout');

    await pressControl(user, 'PDF', 'radio');

    expect(screen.getByText('Back')).toBeOnTheScreen();
    expect(await saveCreation(user, services)).toMatchObject({ outputUri: expect.stringMatching(/\.pdf$/), pageCount: 2 });
});

test('a picture from the Album has the date of the photo that it was made from', async () => {
    const { user, services } = await openPrintTool(photoBackTool);
    await saveCreation(user, services);
    await pressControl(user, 'Back');
    await pressControl(user, 'Instant Journal');

    await pressControl(user, 'From Album', 'radio');
    await pressControl(user, /^Photo Backs, /);
    await openTab(user, 'Date');

    expect(screen.getByText('2 Mar 2019')).toBeOnTheScreen();
});
