import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { drawPhotos, LANDSCAPE_NAMES } from '../screenshots/drawnPhotos.mjs';
import { openGallery } from '../scripts/lib/galleryPage.mjs';
import { drawScenes } from './scenes/drawScenes.mjs';
import { TILE_IDS_WITH_TEXT, TILE_LAYOUTS, TRANSLATED_PARAMS } from './tileLayouts.mjs';

const TILE_SIZE_PX = 420;
const LAYER_EDGE_PX = 840;
const SAMPLE_PHOTO_FILES = { cat: 'chelsea.png', coffee: 'coffee.png' };

const SYMBOLS = {
    viewfinder: '<path d="M8 50V36h14M78 36h14v14M92 78v14H78M22 92H8V78"/>',
    live: `<g transform="translate(50 75)" stroke-width="2"><circle r="19" fill="#0009" stroke="none"/>
        <circle r="3.5"/><circle r="9"/><circle r="14" pathLength="20" stroke-dasharray="0 1"/></g>`,
};

function listTiles(languageId) {
    return (languageId ? TILE_IDS_WITH_TEXT : Object.keys(TILE_LAYOUTS)).flatMap(id => {
        const layout = TILE_LAYOUTS[id];
        const translatedParams = TRANSLATED_PARAMS[languageId]?.[id];
        const layers = layout.layers.map(layer => ({
            toolId: id,
            ...layer,
            params: { ...layer.params, ...translatedParams },
        }));
        const tile = { ...layout, id, layers };
        const proLayers = layers.map(layer => ({
            ...layer,
            photos: layout.proPhotos ?? layer.photos,
            params: { ...layer.params, styleId: layout.proStyleId },
        }));
        return layout.proStyleId ? [tile, { ...tile, id: `${id}Pro`, layers: proLayers }] : [tile];
    });
}

async function importPhotos(browser, callGallery, sampleDirectory) {
    const files = (await drawPhotos(browser)).map((bytes, index) => [LANDSCAPE_NAMES[index], bytes]);
    files.push(...(await drawScenes(browser)));
    for (const [name, fileName] of Object.entries(SAMPLE_PHOTO_FILES)) {
        files.push([name, await readFile(path.join(sampleDirectory, fileName))]);
    }

    const photosByName = {};
    for (const [name, bytes] of files) {
        photosByName[name] = (await callGallery('importPhotoFile', new Uint8Array(bytes))).photo;
    }
    return photosByName;
}

function getLayerStyle({ placement, coverPosition = 'center', isRightHalf }) {
    if (!placement) {
        return `object-fit: cover; object-position: ${coverPosition}; clip-path: inset(0 0 0 ${isRightHalf ? 50 : 0}%)`;
    }
    const { size, x = 0, y = 0, degrees = 0 } = placement;
    return `object-fit: contain; filter: drop-shadow(0 6px 9px #0006);
        transform: translate(${x}%, ${y}%) rotate(${degrees}deg) scale(${size}%)`;
}

async function renderLayerHtml(callGallery, photosByName, layer) {
    const { toolId, params, outputFormat } = layer;
    const photos = layer.photos.map(name => photosByName[name]);
    const entry = { toolId, params, outputFormat, photoCount: photos.length === 0 ? 0 : undefined };
    const { bytes } = await callGallery('previewEntry', { entry, photos, maxEdgePx: LAYER_EDGE_PX });
    return `<img style="${getLayerStyle(layer)}" src="data:image/png;base64,${Buffer.from(bytes).toString('base64')}">`;
}

function createTileHtml({ background = 'white', symbol }, layersHtml) {
    return `<style>body > * { position: fixed; inset: 0; width: 100%; height: 100% }</style>
        <body style="background: ${background}">
            ${layersHtml}
            <svg viewBox="0 0 100 100" fill="none" stroke="white" stroke-width="3" stroke-linecap="round">${SYMBOLS[symbol] ?? ''}</svg>
        </body>`;
}

/**
 * Renders the pictures of Home and Support with the tools themselves. `tileIds` limits the run to those pictures.
 * With a `languageId`, the pictures that have words go to a directory of that name.
 */
export async function buildTilePictures(browser, { sampleDirectory, outputDirectory, tileIds, languageId }) {
    const { callGallery } = await openGallery(browser, 'gallery', languageId && { locale: languageId });
    const photosByName = await importPhotos(browser, callGallery, sampleDirectory);
    const page = await browser.newPage({ viewport: { width: TILE_SIZE_PX, height: TILE_SIZE_PX } });

    for (const tile of listTiles(languageId).filter(({ id }) => tileIds?.includes(id) ?? true)) {
        let layersHtml = '';
        for (const layer of tile.layers) {
            layersHtml += await renderLayerHtml(callGallery, photosByName, layer);
        }
        await page.setContent(createTileHtml(tile, layersHtml));
        await page.screenshot({ path: path.join(outputDirectory, languageId ?? '', `${tile.id}.jpg`), quality: 82 });
    }
}
