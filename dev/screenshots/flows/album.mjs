import { openTool, saveCreation } from '../editorActions.mjs';
import { addLibraryPhotos, pressControl } from '../previewActions.mjs';

const TOOL_TITLES = ['Palette Card', 'Spectrum Wallpaper', 'Stamp Studio', 'Photo Sketch', 'Instant Journal'];

async function fillAlbum(page, photoCount) {
    for (const [index, title] of TOOL_TITLES.entries()) {
        await openTool(page, title, [index % photoCount]);
        await saveCreation(page);
        await pressControl(page, 'Back');
    }
    await page.getByText('Saved to Photos').waitFor({ state: 'hidden' });
}

async function deleteMediaFiles() {
    const { mediaStore } = window.services;
    await Promise.all((await mediaStore.listFiles()).map(({ fileName }) => mediaStore.deleteFile(fileName)));
}

export async function captureFlow({ page, photos, captureScreen }) {
    await pressControl(page, 'Your creations');
    await captureScreen('empty');
    await pressControl(page, 'Make something');

    await addLibraryPhotos(page, photos);
    await fillAlbum(page, photos.length);
    await pressControl(page, 'Your creations');
    await captureScreen('grid');

    await pressControl(page, 'Select');
    await pressControl(page, /^Stamp Studio, /, 'checkbox');
    await pressControl(page, /^Palette Card, /, 'checkbox');
    await captureScreen('selection');
    await pressControl(page, 'Delete selected');
    await captureScreen('delete');
    await pressControl(page, 'Undo');

    await pressControl(page, /^Instant Journal, /);
    await captureScreen('viewer');
    await page.getByTestId('creation-image').dblclick({ delay: 40 });
    await pressControl(page, 'Look left');
    await captureScreen('viewer-zoomed');
    await pressControl(page, 'Back');
    await page.evaluate(deleteMediaFiles);
    await pressControl(page, /^Instant Journal, /);
    await captureScreen('missing-file');
}
