import { resolveItem } from '~/editor/document/items';
import { createDocument, openDocument } from '~/editor/document/openDocument';
import { findTool, TOOLS } from '~/tools/registry';

import { getSample } from '../samples';

const SCREEN_SIZE = { width: 1170, height: 2532 };
const CREATION_ID = '0b9f6c1e-52d7-4a38-9e41-7c2d8f5a6b03';
const DEFAULT_STYLE_ID = 'default';
const PRINT_SHOP_VARIANT = { name: 'printShop', outputFormat: 'pdf', params: { isPrintShop: true } };

function listToolEntries(tool) {
    const styleVariants = tool.styles?.length
        ? tool.styles.map(style => ({ name: style.id, params: { styleId: style.id } }))
        : [{ name: DEFAULT_STYLE_ID }];
    const sampleVariants = getSample(tool.id).variants ?? [];
    const printVariants = tool.outputFormats.includes('pdf') ? [PRINT_SHOP_VARIANT] : [];
    return [...styleVariants, ...sampleVariants, ...printVariants].map(variant => ({ ...variant, toolId: tool.id }));
}

/** Returns `{ toolId, name, params, outputFormat, pageIndex }` for every style, sample variant and print-shop PDF of every tool. */
export function listEntries() {
    return TOOLS.flatMap(listToolEntries);
}

/** Creates an entry's export request from the tool's sample. `availablePhotos` repeat when the tool needs more. */
export function createEntryRequest(entry, availablePhotos) {
    const tool = findTool(entry.toolId);
    const sample = getSample(tool.id);
    const { min, max } = tool.photoCount;
    const photoCount = entry.photoCount ?? sample.photoCount ?? Math.min(Math.max(availablePhotos.length, min), max);
    const photos = Array.from({ length: photoCount }, (_, index) => availablePhotos[index % availablePhotos.length]);
    const { creationId: id = CREATION_ID, outputFormat, pageIndex } = entry;
    const params = { ...sample.params, ...entry.params };
    const document = openDocument(tool, createDocument({ id, photos, params, outputFormat }));
    return { tool, item: resolveItem(tool, document, document.items[0]), screenSize: SCREEN_SIZE, pageIndex };
}
