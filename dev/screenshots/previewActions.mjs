import { imageSize } from 'image-size';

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
