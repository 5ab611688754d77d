const PHOTO_SIZE = { width: 1000, height: 750 };
const SCENE_CSS = `radial-gradient(circle at 70% 30%, #f49630 12%, transparent 12.2%),
    radial-gradient(ellipse at 20% 100%, #1e2c3a 20%, #4a803e 45%, transparent 45.2%), linear-gradient(#6eaae8, #f4e8d8)`;

/** Draws a sky, a sun and a hill in `browser`, and resolves with the JPEG's bytes. */
export async function drawScenePhoto(browser) {
    const page = await browser.newPage({ viewport: PHOTO_SIZE });
    await page.setContent(`<html style="height: 100%; background: ${SCENE_CSS}"></html>`);
    const bytes = await page.screenshot({ type: 'jpeg', quality: 92 });
    await page.close();
    return bytes;
}
