import { dragOnCanvas, openTool, saveCreation, unlockPro } from '../editorActions.mjs';
import { addLibraryPhotos, chooseFiles, pressControl } from '../previewActions.mjs';

const UNDATED_PHOTO_COUNT = 3;

// Runs in the page, whose picker dates every file by its modification time.
function removePickedDates() {
    const { mediaPicker } = window.services;
    const { pickPhotos } = mediaPicker;
    mediaPicker.pickPhotos = async options => (await pickPhotos(options)).map(asset => ({ ...asset, capturedOn: null }));
}

async function captureArchive({ page, photos, captureScreen }) {
    await openTool(page, 'Glass Archive');
    await pressControl(page, 'Add');
    await page.evaluate(removePickedDates);
    await chooseFiles(
        page,
        'Browse',
        photos
            .slice(-UNDATED_PHOTO_COUNT)
            .map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
    );
    await page.getByText(/^Undated/).waitFor();
    await captureScreen('archive-undated');
    await saveCreation(page);
    await pressControl(page, 'Back');
}

async function captureFan({ page, captureScreen }) {
    await openTool(page, 'Flowing-Light Fan');
    await dragOnCanvas(
        page,
        [0.5, 0.65].map(x => ({ x, y: 0.4 })),
    );
    await captureScreen('fan-dragged');
}

/** Captures the states of the archive and the fan that the tools flow does not reach. */
export async function captureFlow(flow) {
    await addLibraryPhotos(flow.page, flow.photos);
    await unlockPro(flow.page);
    await captureArchive(flow);
    await captureFan(flow);
}
