import { screen, waitFor } from '@testing-library/react-native';

import { containsPoint, createSquare } from '~/graphics/geometry';

import { privacyMosaicTool } from '..';
import {
    addLibraryPhotos,
    dragOnCanvas,
    getDrawnArtworkRect,
    getEditorState,
    openTab,
    openTool,
    saveCreation,
    tapCanvas,
    waitForEditor,
} from '../../../../test/editor/editorActions';
import { createGroupPhoto } from '../../../../test/pixels/createGroupPhoto';
import { drawScreenshot } from '../../../../test/pixels/drawScreenshot';
import { cropPixels, findPixelBounds, getPixel } from '../../../../test/pixels/measurePixels';
import { createTestPhoto } from '../../../../test/pixels/photoFactories';
import { decodePixels } from '../../../../test/pixels/renderPixels';
import { pressControl, renderApp } from '../../../../test/renderApp';
import { createTestServices } from '../../../../test/services/createTestServices';
import { getPointBounds } from '../regions';

const FACE_POINTS = [0.25, 0.75].map(x => ({ x, y: 0.4 }));
const GROUP_PHOTO = createGroupPhoto(
    { width: 160, height: 120 },
    FACE_POINTS.map(({ x, y }) => createSquare({ x: 160 * x, y: 120 * y }, 12)),
);
const SCREENSHOT_PIXELS = drawScreenshot({
    width: 160,
    height: 140,
    lines: ['My code is', '4821 9930', 'Ring twice'].map((text, index) => ({ text, x: 8, y: 10 + 40 * index })),
});

// The screenshot is at the top and at the bottom of the photo.
function createScreenshotPhoto(height) {
    const getRow = y => (y < SCREENSHOT_PIXELS.height ? y : Math.max(0, y - height + SCREENSHOT_PIXELS.height));
    return createTestPhoto({
        width: SCREENSHOT_PIXELS.width,
        height,
        getColor: (x, y) => getPixel(SCREENSHOT_PIXELS, x, getRow(y)),
    });
}

function isCovered(point) {
    return getEditorState().params.regions.some(region => containsPoint(getPointBounds(region), point));
}

describe('faces', () => {
    async function openGroupPhoto() {
        const app = await openTool(privacyMosaicTool, { photos: [GROUP_PHOTO] });
        await screen.findByLabelText('Cover 2 faces');
        return app;
    }

    test('are outlined, and not covered, until the user accepts them', async () => {
        await openGroupPhoto();

        expect(screen.getAllByTestId('suggestion-outline')).toHaveLength(2);
        expect(getEditorState().params.regions).toEqual([]);
    });

    test('are all covered by one press', async () => {
        const { user } = await openGroupPhoto();

        await pressControl(user, 'Cover 2 faces');

        expect(FACE_POINTS.map(isCovered)).toEqual([true, true]);
    });

    test('a face whose cover is deleted is suggested again', async () => {
        const { user } = await openGroupPhoto();
        await pressControl(user, 'Cover 2 faces');

        await tapCanvas(FACE_POINTS[0]);
        await pressControl(user, 'Delete area');

        expect(screen.getByLabelText('Cover 1 face')).toBeEnabled();
    });

    test('a tap covers the face under it after the photo is rotated', async () => {
        const { user } = await openGroupPhoto();
        await openTab(user, 'Crop');
        await pressControl(user, /^Rotate/);
        await pressControl(user, /^Rotate/);
        await openTab(user, 'Find');

        await tapCanvas({ x: 0.25, y: 0.6 });

        expect(FACE_POINTS.map(isCovered)).toEqual([false, true]);
    });

    test('a failed search can be retried', async () => {
        const services = createTestServices();
        jest.spyOn(services.faceModel, 'runModel').mockRejectedValueOnce(new Error('TFLite: Failed to run TFLite Model!'));
        const { user } = await openTool(privacyMosaicTool, { services, photos: [GROUP_PHOTO] });

        await pressControl(user, 'Retry faces');

        expect(await screen.findByLabelText('Cover 2 faces')).toBeEnabled();
    });
});

test('the PNG export differs from a screenshot only in the tapped line', async () => {
    const { user, services } = await openTool(privacyMosaicTool, {
        photos: [createScreenshotPhoto(140)],
        maxRenderEdgePx: 160,
    });
    await screen.findByLabelText('Cover 3 lines');

    await tapCanvas({ x: 0.5, y: 0.5 });
    const { outputUri } = await saveCreation(user, services);

    const pixels = decodePixels(await services.mediaStore.readFile(outputUri));
    const cropOtherLines = source => [0, 90].map(y => cropPixels(source, { x: 0, y, width: 160, height: 48 }));
    expect(outputUri).toMatch(/\.png$/);
    expect(cropOtherLines(pixels)).toEqual(cropOtherLines(SCREENSHOT_PIXELS));
    expect(findPixelBounds(cropPixels(pixels, { x: 0, y: 48, width: 160, height: 42 }), ([red]) => red < 60)).toBeNull();
});

describe('a long screenshot', () => {
    const LONG_SCREENSHOT = createScreenshotPhoto(4200);
    const countRegions = () => getEditorState().document.items.map(item => item.params.regions?.length ?? 0);

    async function openSplitScreenshot() {
        const app = await renderApp();
        addLibraryPhotos(app.services, [LONG_SCREENSHOT]);
        await pressControl(app.user, 'Privacy Mosaic');
        await app.user.press(await screen.findByLabelText(/^Library photo/));
        await pressControl(app.user, 'Split into parts');
        await waitForEditor();
        return app;
    }

    test('is scrolled at full width by a drag', async () => {
        await openSplitScreenshot();
        const { y } = getDrawnArtworkRect();

        await dragOnCanvas({ x: 0.5, y: 0.04 }, { x: 0.5, y: 0.01 });

        expect(getDrawnArtworkRect().width).toBeGreaterThan(360);
        expect(getDrawnArtworkRect().y).toBeLessThan(y - 100);
        expect(countRegions()).toEqual([0, 0]);
    });

    test('has the text of all its parts covered in one undo step', async () => {
        const { user } = await openSplitScreenshot();

        await pressControl(user, 'Cover text');
        await waitFor(() => expect(countRegions()).toEqual([3, 3]));
        await pressControl(user, 'Undo');

        expect(countRegions()).toEqual([0, 0]);
    });

    test('that replaces a photo becomes a batch', async () => {
        const { user } = await openTool(privacyMosaicTool, { photos: [GROUP_PHOTO, LONG_SCREENSHOT] });
        await openTab(user, 'Photo');
        await pressControl(user, 'Replace');

        await user.press((await screen.findAllByLabelText(/^Library photo/))[1]);
        await pressControl(user, 'Split into parts');

        await waitFor(() =>
            expect(getEditorState().document.items).toMatchObject(Array(2).fill({ photos: [{ width: 160 }] })),
        );
    });
});
