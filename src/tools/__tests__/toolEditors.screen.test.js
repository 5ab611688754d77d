import { screen } from '@testing-library/react-native';

import { getI18n } from '~/global/locale';
import { getLogEntries } from '~/global/logger';

import { choosePhotos, getEditor, openTool, runWithPreviewFrame, saveCreation } from '../../../test/editor/editorActions';
import { loadToolSample } from '../../../test/editor/toolSamples';
import { expectAccessibleControls } from '../../../test/expectAccessibleControls';
import { pressControl } from '../../../test/renderApp';
import { createTestServices } from '../../../test/services/createTestServices';
import { TOOLS } from '../registry';

// A tool whose photo is optional opens without the picker.
async function ensurePhoto(user) {
    const { session, pickPhotos } = getEditor();
    if (session.getState().photos.length === 0) {
        let pickPromise;
        await runWithPreviewFrame(() => (pickPromise = pickPhotos({ maxCount: 1 })));
        await choosePhotos(user, 1);
        const photos = await pickPromise;
        await runWithPreviewFrame(() => session.updateDocument({ photos }));
    }
}

async function openSample(tool) {
    const { photos, params } = loadToolSample(tool);
    const app = await openTool(tool, { photos, services: createTestServices({ isSignedIn: true, isPro: true }) });
    await ensurePhoto(app.user);
    await runWithPreviewFrame(() => getEditor().session.updateParams(params));
    return app;
}

describe.each(TOOLS.map(tool => [getI18n()._(tool.title), tool]))('%s', (title, tool) => {
    let previousLogEntries;

    beforeEach(() => {
        previousLogEntries = getLogEntries();
    });

    test('labels the controls of each tab', async () => {
        const { user } = await openSample(tool);

        for (const tab of screen.getAllByRole('tab')) {
            await user.press(tab);
            expectAccessibleControls();
        }

        expect(getLogEntries()).toEqual(previousLogEntries);
    });

    test('exports to the Album', async () => {
        const { user, services } = await openSample(tool);

        const creation = await saveCreation(user, services);
        await pressControl(user, 'Back');
        await pressControl(user, 'Album');

        expect(await screen.findByLabelText(new RegExp(`^${title}, \\d`))).toBeOnTheScreen();
        expect(await services.mediaStore.hasFile(creation.outputUri)).toBe(true);
        expect(getLogEntries()).toEqual(previousLogEntries);
    });
});
