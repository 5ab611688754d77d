import { PDFDocument } from '@cantoo/pdf-lib';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { stampStudioTool } from '~/tools/stampStudio';

import { postcardTool } from '..';
import {
    choosePhotos,
    getEditorState,
    openTab,
    openTool,
    saveCreation,
    tapCanvas,
} from '../../../../test/editor/editorActions';
import { limitRenderSize } from '../../../../test/editor/limitRenderSize';
import { getPixel } from '../../../../test/pixels/measurePixels';
import { decodePixels } from '../../../../test/pixels/renderPixels';
import { pressControl } from '../../../../test/renderApp';
import { createTestServices } from '../../../../test/services/createTestServices';
import { fillField } from '../../../../test/tickets/ticketActions';
import { storeTestStamp } from '../../../../test/tickets/ticketFactories';

async function chooseStamp(user, name) {
    await openTab(user, 'Stamp');
    await pressControl(user, 'Choose a stamp');
    await pressControl(user, name);
    await screen.findByRole('button', { name: 'Change stamp' });
}

test('a postcard stores a transparent copy of a stamp from Stamp Studio', async () => {
    const { user, services } = await openTool(stampStudioTool);
    // The corner pixel must lie inside a perforation.
    limitRenderSize(160);
    const stampCreation = await saveCreation(user, services);
    limitRenderSize(32);
    await pressControl(user, 'Back');
    await pressControl(user, 'Postcard');
    await choosePhotos(user, 1);

    await chooseStamp(user, 'Untitled stamp');
    const { fileName } = (await saveCreation(user, services)).photos[1];

    expect(fileName).not.toBe(stampCreation.outputUri);
    expect(getPixel(decodePixels(await services.mediaStore.readFile(fileName)), 0, 0)[3]).toBe(0);
});

test('Remove stamp keeps the front photo', async () => {
    const services = createTestServices();
    await storeTestStamp(services);
    const { user } = await openTool(postcardTool, { services });
    const expectedPhotos = getEditorState().photos;
    await chooseStamp(user, 'Tulips');

    await pressControl(user, 'Remove stamp');

    expect(getEditorState().photos).toEqual(expectedPhotos);
});

test('a stamp from Make a stamp can be added to the open postcard', async () => {
    const { user } = await openTool(postcardTool);
    await openTab(user, 'Stamp');
    await pressControl(user, 'Choose a stamp');

    await pressControl(user, 'Make a stamp');
    await choosePhotos(user, 1);
    await pressControl(user, 'Export');
    await pressControl(user, 'Save to Photos and Album');
    await pressControl(user, 'Untitled stamp');

    expect(await screen.findByRole('button', { name: 'Change stamp' })).toBeOnTheScreen();
});

test('the picker shows Make a stamp beside existing stamps', async () => {
    const services = createTestServices();
    await storeTestStamp(services, { name: 'Tulips' });
    const { user } = await openTool(postcardTool, { services });
    await openTab(user, 'Stamp');

    await pressControl(user, 'Choose a stamp');

    await screen.findByRole('button', { name: 'Tulips' });
    expect(screen.getByRole('button', { name: 'Make a stamp' })).toBeOnTheScreen();
});

describe('the export sheet of a PDF', () => {
    async function openPdfSheet() {
        const { user, services } = await openTool(postcardTool);
        await openTab(user, 'Words');
        fillField('Caption', 'Rye/Hythe');
        await pressControl(user, 'Export');
        await pressControl(user, 'PDF to print', 'radio');
        return { user, services };
    }

    test('warns that a small photo prints below 150 dpi', async () => {
        await openPdfSheet();

        expect(screen.getByText(/^A photo on page 1 will print at \d+ dpi/)).toBeOnTheScreen();
    });

    test('shares a print-shop file that is named after the caption', async () => {
        const { user, services } = await openPdfSheet();
        // A page must be larger than its bleed.
        limitRenderSize(160);

        fireEvent(screen.getByRole('switch', { name: 'For a print shop' }), 'valueChange', true);
        await pressControl(user, 'Share or print');

        await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
        const [{ fileUri, bytes }] = services.sharing.sharedFiles;
        const [page] = (await PDFDocument.load(bytes)).getPages();
        expect(decodeURIComponent(fileUri)).toMatch(/\/Postcard – Rye Hythe\.pdf$/);
        expect(page.getTrimBox().x).toBeGreaterThan(0);
    });
});

test("a tap on a stamp moves its postmark while Stamp Studio's Postmark tab is open", async () => {
    const { user } = await openTool(stampStudioTool);
    await openTab(user, 'Postmark');

    await tapCanvas({ x: 0.25, y: 0.3 });

    expect(getEditorState().params).toMatchObject({ postmarkX: expect.closeTo(0.25), postmarkY: expect.closeTo(0.3) });
});
