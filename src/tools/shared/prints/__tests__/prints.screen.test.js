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
    return openTool(tool, { photos });
}

async function replacePhoto(user) {
    await openTab(user, 'Photo');
    await pressControl(user, 'Replace');
    await user.press((await screen.findAllByLabelText(/^Library photo/))[1]);
}

test('the counter shows 59 letters and a family emoji as 60 characters', async () => {
    const { user } = await openPrintTool(instantJournalTool);
    await openTab(user, 'Caption');

    await user.paste(screen.getByPlaceholderText(/^A few words/), FULL_CAPTION);

    expect(screen.getByText('60 / 60', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('replacing the photo updates the default date', async () => {
    const { user } = await openPrintTool(photoBackTool);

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

describe('the PDF layout', () => {
    async function selectPdfLayout() {
        const app = await openPrintTool(photoBackTool);
        await openTab(app.user, 'Layout');
        await pressControl(app.user, 'PDF', 'radio');
        return app;
    }

    test('previews the back', async () => {
        await selectPdfLayout();

        expect(screen.getByText('Back')).toBeOnTheScreen();
    });

    test('exports two pages', async () => {
        const { user, services } = await selectPdfLayout();

        expect(await saveCreation(user, services)).toMatchObject({
            outputUri: expect.stringMatching(/\.pdf$/),
            pageCount: 2,
        });
    });
});

test('a creation from the Album has the date of its source photo', async () => {
    const { user, services } = await openPrintTool(photoBackTool);
    await saveCreation(user, services);
    await pressControl(user, 'Back');
    await pressControl(user, 'Instant Journal');

    await pressControl(user, 'From Album', 'radio');
    await pressControl(user, /^Photo Backs, /);
    await openTab(user, 'Date');

    expect(screen.getByText('2 Mar 2019')).toBeOnTheScreen();
});
