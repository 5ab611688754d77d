import { screen } from '@testing-library/react-native';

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
import { getPixel } from '../../../../test/pixels/measurePixels';
import { decodePixels } from '../../../../test/pixels/renderPixels';
import { pressControl } from '../../../../test/renderApp';
import { createTestServices } from '../../../../test/services/createTestServices';
import { storeTestStamp } from '../../../../test/tickets/ticketFactories';

async function chooseStamp(user) {
    await openTab(user, 'Stamp');
    await pressControl(user, 'Choose a stamp');
    await pressControl(user, /^Stamp Studio, /);
    await screen.findByRole('button', { name: 'Change stamp' });
}

test('a stamp from Stamp Studio goes on a postcard as its own copy, with open perforations', async () => {
    const { user, services } = await openTool(stampStudioTool);
    const stampCreation = await saveCreation(user, services);
    await pressControl(user, 'Back');
    await pressControl(user, 'Postcard');
    await choosePhotos(user, 1);

    await chooseStamp(user);
    const { fileName } = (await saveCreation(user, services)).photos[1];

    expect(fileName).not.toBe(stampCreation.outputUri);
    expect(getPixel(decodePixels(await services.mediaStore.readFile(fileName)), 0, 0)[3]).toBe(0);
});

test('Remove stamp keeps the front photo', async () => {
    const services = createTestServices();
    await storeTestStamp(services);
    const { user } = await openTool(postcardTool, { services });
    const expectedPhotos = getEditorState().photos;
    await chooseStamp(user);

    await pressControl(user, 'Remove stamp');

    expect(getEditorState().photos).toEqual(expectedPhotos);
});

test("a tap on a stamp moves its postmark while Stamp Studio's Postmark tab is open", async () => {
    const { user } = await openTool(stampStudioTool);
    await openTab(user, 'Postmark');

    await tapCanvas({ x: 0.25, y: 0.3 });

    expect(getEditorState().params).toMatchObject({ postmarkX: expect.closeTo(0.25), postmarkY: expect.closeTo(0.3) });
});
