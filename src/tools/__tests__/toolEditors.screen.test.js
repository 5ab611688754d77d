import { screen } from '@testing-library/react-native';

import { getI18n } from '~/global/locale';
import { getLogEntries } from '~/global/logger';

import { choosePhotos, getEditor, openTool, runWithPreviewFrame, saveCreation } from '../../../test/editor/editorActions';
import { loadToolSample } from '../../../test/editor/toolSamples';
import { expectAccessibleControls } from '../../../test/expectAccessibleControls';
import { pressControl } from '../../../test/renderApp';
import { createTestServices } from '../../../test/services/createTestServices';
import { TOOLS } from '../registry';

const RENDER_EDGE_PX = 32;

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

test.each(TOOLS.map(tool => [getI18n()._(tool.title), tool]))(
    '%s opens from Home, labels the controls of each tab and exports to the Album',
    async (title, tool) => {
        const { photos, params } = loadToolSample(tool);
        const services = createTestServices({ isSignedIn: true, isPro: true });
        const previousLogEntries = getLogEntries();
        const { user } = await openTool(tool, { photos, services, maxRenderEdgePx: RENDER_EDGE_PX });
        await ensurePhoto(user);
        await runWithPreviewFrame(() => getEditor().session.updateParams(params));

        for (const tab of screen.getAllByRole('tab')) {
            await user.press(tab);
            expectAccessibleControls();
        }
        const creation = await saveCreation(user, services);
        await pressControl(user, 'Back');
        await pressControl(user, 'Album');

        expect(await screen.findByLabelText(new RegExp(`^${title}, \\d`))).toBeOnTheScreen();
        expect(await services.mediaStore.hasFile(creation.outputUri)).toBe(true);
        expect(getLogEntries()).toEqual(previousLogEntries);
    },
);
