import { findBlockedItem } from '~/editor/export/exportBatch';
import { getReplaceChoice } from '~/editor/export/replaceChoice';
import { importForRedaction } from '~/media/importForRedaction';

import { privacyMosaicTool } from '..';
import { storeTestCreation } from '../../../../test/editor/createTestCreation';
import { openTestEditor } from '../../../../test/editor/openTestEditor';
import { createSolidPhoto } from '../../../../test/pixels/photoFactories';
import { createTestServices } from '../../../../test/services/createTestServices';
import { createRegion } from '../regions';

const REGIONS = [createRegion('rectangle', { x: 0, y: 0, width: 0.5, height: 0.5 })];
const OTHER_PHOTO = { fileName: 'other.png', previewFileName: 'other-preview.png', width: 8, height: 8 };

let services;

beforeEach(() => {
    services = createTestServices();
});

describe('Edit again', () => {
    async function openStoredMosaic() {
        return openTestEditor(services, privacyMosaicTool, { sourceCreation: await storeTestCreation(services) });
    }

    test('replaces the old mosaic by default', async () => {
        const { editor } = await openStoredMosaic();

        expect(getReplaceChoice(editor).isReplaceDefault).toBe(true);
    });

    test('keeps the old mosaic by default once another photo has replaced it in the editor', async () => {
        const { editor, session } = await openStoredMosaic();

        session.updateDocument({ photos: [OTHER_PHOTO] });

        expect(getReplaceChoice(editor).isReplaceDefault).toBe(false);
    });
});

describe('a batch of two long screenshots in two parts each', () => {
    async function openParts(coveredItemIndexes) {
        const bytes = createSolidPhoto({ width: 8, height: 5000, color: 'white' }).image.encodeToBytes();
        const importParts = () =>
            importForRedaction(services, { uri: services.fileSystem.addFile(bytes) }, { confirmSplit: () => true });
        const photos = [...(await importParts()), ...(await importParts())];
        const { editor, session, exportAll } = await openTestEditor(services, privacyMosaicTool, { photos });
        coveredItemIndexes.forEach(itemIndex => session.updateItem(itemIndex, { params: { regions: REGIONS } }));
        return { exportAll, findBlockedPart: () => findBlockedItem(editor.listExportRequests(), services) };
    }

    test('is blocked at the screenshot that has no cover', async () => {
        const { findBlockedPart } = await openParts([1]);

        expect(await findBlockedPart()).toMatchObject({ itemIndex: 2 });
    });

    test('can be exported with one covered part of each', async () => {
        const { findBlockedPart } = await openParts([1, 2]);

        expect(await findBlockedPart()).toBeNull();
    });

    test('can be finished after an interruption that exported the only covered part of one', async () => {
        const { exportAll, findBlockedPart } = await openParts([0, 2]);
        const controller = new AbortController();

        const exportPromise = exportAll({ signal: controller.signal, onCreation: () => controller.abort() });

        await expect(exportPromise).rejects.toMatchObject({ code: 'cancelled' });
        expect(await findBlockedPart()).toBeNull();
    });
});
