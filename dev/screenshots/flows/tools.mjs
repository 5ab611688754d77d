import { openTool, unlockPro } from '../editorActions.mjs';
import { addLibraryPhotos, pressControl } from '../previewActions.mjs';

// The tiles from this one on open pages, not the editor.
const FIRST_PAGE_TILE_TITLE = 'Scan & Verify';

/** Returns the titles of the Home tiles that open the editor. */
export async function listToolTitles(page) {
    const tiles = page.getByRole('button').filter({ has: page.locator('[data-expoimage]') });
    const titles = await tiles.evaluateAll(buttons => buttons.map(button => button.ariaLabel));
    return titles.slice(0, titles.indexOf(FIRST_PAGE_TILE_TITLE));
}

function convertToSlug(text) {
    return text.toLowerCase().replace(/\W+/g, '-');
}

async function captureTool({ page, captureScreen }, title) {
    await openTool(page, title);
    for (const tab of await page.getByRole('tab').all()) {
        await tab.click();
        await captureScreen(convertToSlug(`${title} ${await tab.getAttribute('aria-label')}`));
    }
    await pressControl(page, 'Back');
}

/** Captures every tab of every tool's editor. The environment variable TOOL_TITLES, a comma-separated list, limits the tools. */
export async function captureFlow(flow) {
    const { page, photos } = flow;
    await addLibraryPhotos(page, photos);
    await unlockPro(page);
    for (const title of process.env.TOOL_TITLES?.split(',') ?? (await listToolTitles(page))) {
        await captureTool(flow, title);
    }
}
