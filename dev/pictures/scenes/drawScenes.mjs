import { createAurora, createBalloons, createDunes, createLighthouse } from './landscapes.mjs';
import { createBlossom, createLemons, createSunflowers } from './plants.mjs';
import { SCENE_SIZE } from './svg.mjs';
import { createCamperVan, createFireworks, createHarbor } from './towns.mjs';

const SCENES = {
    aurora: createAurora,
    balloons: createBalloons,
    blossom: createBlossom,
    camperVan: createCamperVan,
    dunes: createDunes,
    fireworks: createFireworks,
    harbor: createHarbor,
    lemons: createLemons,
    lighthouse: createLighthouse,
    sunflowers: createSunflowers,
};

/** Draws each scene in `browser`, and returns `[name, jpegBytes]` pairs. */
export async function drawScenes(browser) {
    const page = await browser.newPage({ viewport: SCENE_SIZE });
    const scenes = [];
    for (const [name, createScene] of Object.entries(SCENES)) {
        await page.setContent(
            `<svg style="position: fixed; inset: 0" width="100%" height="100%" color-interpolation-filters="sRGB">${createScene()}</svg>`,
        );
        scenes.push([name, await page.screenshot({ type: 'jpeg', quality: 92, timeout: 0 })]);
    }
    await page.close();
    return scenes;
}
