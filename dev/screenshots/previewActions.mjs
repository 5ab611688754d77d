import { randomUUID } from 'node:crypto';
import { imageSize } from 'image-size';

const DRAG_STEP_COUNT = 4;

/** Adds encoded `photos` (Buffers) to the preview's photo library, taken in consecutive months. */
export async function addLibraryPhotos(page, photos) {
    for (const [photoIndex, bytes] of photos.entries()) {
        const { width, height } = imageSize(bytes);
        const capturedOn = `2026-${String((photoIndex % 12) + 1).padStart(2, '0')}-14`;
        await page.evaluate(
            ({ base64, ...fields }) =>
                window.services.photoLibrary.addPhoto({
                    ...fields,
                    bytes: Uint8Array.from(atob(base64), character => character.charCodeAt(0)),
                }),
            { base64: bytes.toString('base64'), width, height, capturedOn },
        );
    }
}

/** Presses the control with the accessible `name`, a whole string or a pattern. */
export function pressControl(page, name, role = 'button') {
    return page.getByRole(role, { name, exact: true }).click();
}

/** Presses the button `name` and gives `files`, each `{ name, mimeType, buffer }`, to the file chooser that it opens. */
export async function chooseFiles(page, name, files) {
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressControl(page, name)]);
    await fileChooser.setFiles(files);
}

/** Drags through `points`, which are fractions of the element `locator`, and leaves the pointer down. */
export async function startDrag(page, locator, points) {
    const [firstPoint, ...laterPoints] = points;
    // Unlike the mouse's own methods, hover waits until no DoubleTapGuard covers the element.
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();
    const movePointer = point => page.mouse.move(x + point.x * width, y + point.y * height, { steps: DRAG_STEP_COUNT });

    await movePointer(firstPoint);
    await page.mouse.down();
    for (const point of laterPoints) {
        await movePointer(point);
    }
}

/** Signs the preview in to a new account, and resolves with its user. */
export function signUpAccount(page) {
    const login = { email: `${randomUUID()}@example.com`, password: randomUUID() };
    return page.evaluate(newLogin => window.services.auth.signUp(newLogin), login);
}
