import { pressControl, signUpAccount, startDrag } from './previewActions.mjs';

/** Waits until the editor shows its preview. */
export function waitForEditor(page) {
    return page.getByRole('img', { name: / preview$/ }).waitFor();
}

/** Chooses photos by their index in the open picker. A picker for one photo gets only the first. */
export async function choosePhotos(page, photoIndices) {
    const tiles = page.getByLabel(/^Library photo/);
    const isMultiSelect = (await tiles.first().getAttribute('role')) === 'checkbox';
    for (const photoIndex of isMultiSelect ? photoIndices : photoIndices.slice(0, 1)) {
        await tiles.nth(photoIndex).click();
    }
    if (isMultiSelect) {
        await pressControl(page, /^Use \d+ photo/);
    }
    await waitForEditor(page);
}

/** Opens the tool named `title` from Home, with the library photos at `photoIndices` if it asks for photos. */
export async function openTool(page, title, photoIndices = [0, 1, 2]) {
    const browseButton = page.getByRole('button', { name: 'Browse', exact: true });
    await pressControl(page, title);
    await browseButton.or(page.getByRole('button', { name: 'Export' })).waitFor();
    await ((await browseButton.isVisible()) ? choosePhotos(page, photoIndices) : waitForEditor(page));
}

/** Drags through `points`, which are fractions of the canvas area. */
export async function dragOnCanvas(page, points) {
    await startDrag(page, page.getByTestId('artwork-canvas'), points);
    await page.mouse.up();
}

/** Exports the open document with Save and waits for the viewer. */
export async function saveCreation(page) {
    await pressControl(page, 'Export');
    await pressControl(page, /^Save to .*Album$/);
    await page.getByRole('button', { name: 'Edit again' }).waitFor();
}

/** Closes the editor and discards its draft. */
export async function discardEdit(page) {
    await pressControl(page, 'Back');
    await pressControl(page, 'Discard');
}

/** Signs up a new account and buys PRO, starting and ending on Home. */
export async function unlockPro(page) {
    await signUpAccount(page);
    await pressControl(page, 'Settings');
    await pressControl(page, 'Support us and unlock PRO');
    await pressControl(page, /^Buy PRO/);
    await page.getByRole('button', { name: 'PRO is unlocked' }).waitFor();
    await pressControl(page, 'Back');
}
