import { readFile } from 'node:fs/promises';

import { PREVIEW_URL } from '../../localConfig.js';
import { createPhonePage } from './browser.mjs';
import { CommandError } from './command.mjs';

async function loadGalleryPage(browser, pageName, contextOptions) {
    const page = await createPhonePage(browser, contextOptions);
    // CanvasKit reports an SkSL compile error only on the console. LiteRT warns there of WebGPU, which it does not need.
    page.on('console', message => {
        if (/error/i.test(message.text()) && !message.text().includes('WebGPU')) {
            console.error(message.text());
        }
    });
    const [bundleResponse] = await Promise.all([
        page.waitForResponse(/index\.bundle/, { timeout: 0 }),
        page.goto(`${PREVIEW_URL}/${pageName}.html`),
    ]);
    if (!bundleResponse.ok()) {
        // Chromium discards the body of a failed script, which holds Metro's error.
        const errorResponse = await fetch(bundleResponse.url());
        const reason = errorResponse.ok
            ? 'a file changed during the build. Try again.'
            : (await errorResponse.json()).message;
        throw new CommandError(`The gallery does not build: ${reason}`);
    }
    return page;
}

/** Opens the gallery, or a page that extends it. `callGallery(name, argument)` calls a function of createGallery in it. */
export async function openGallery(browser, pageName = 'gallery', contextOptions = {}) {
    const page = await loadGalleryPage(browser, pageName, contextOptions);

    function callGallery(name, argument) {
        return page.evaluate(async call => (await globalThis.galleryPromise)[call.name](call.argument), { name, argument });
    }

    async function importPhoto(photoPath) {
        const file = await readFile(photoPath).catch(error => {
            throw new CommandError(`${photoPath} cannot be read (${error.code}).`);
        });
        const { photo, errorMessage } = await callGallery('importPhotoFile', new Uint8Array(file));
        if (!photo) {
            throw new CommandError(`${photoPath}: ${errorMessage}`);
        }
        return photo;
    }

    return { page, callGallery, importPhoto };
}
