import { getI18n } from '~/global/locale';
import { encodeImage } from '~/graphics/images';
import { createLinearGradient } from '~/graphics/paint';
import { renderShaderImage } from '~/graphics/passes';
import { runInResourceScope } from '~/graphics/resourceScope';
import { TOOLS } from '~/tools/registry';

import { createEntryExporter } from '../../gallery/createEntryExporter';
import { runWithPhotoBytes } from '../temporaryFiles';

const CAMERA_PHOTO_SIZE = { width: 4032, height: 3024 };
const GRADIENT = {
    start: { x: 0, y: 0 },
    end: { x: CAMERA_PHOTO_SIZE.width, y: CAMERA_PHOTO_SIZE.height },
    colors: ['#1E304F', '#5B9BD5', '#F4E3BF', '#E58A3C', '#3A6536'],
};

function createPhotoBytes() {
    return runInResourceScope(() =>
        encodeImage(renderShaderImage(CAMERA_PHOTO_SIZE, createLinearGradient(GRADIENT)), 'jpeg'),
    );
}

function checkToolExport(services, tool) {
    return runWithPhotoBytes(services, createPhotoBytes(), async photo => {
        const photos = [{ ...photo, capturedOn: '2026-06-14' }];
        const startTimeMs = performance.now();
        const { creation, output, thumbnail } = await createEntryExporter(services).exportEntry({ toolId: tool.id }, photos);

        return {
            detail: `${creation.width} × ${creation.height} ${output.format.toUpperCase()}`,
            durationMs: performance.now() - startTimeMs,
            // A GPU fault draws black and throws nothing, so the tester has to see the result.
            imageUri: `data:image/${thumbnail.format};base64,${services.crypto.encodeBase64(thumbnail.bytes)}`,
        };
    });
}

export const TOOL_CHECKS = TOOLS.map(tool => ({
    title: getI18n()._(tool.title),
    run: services => checkToolExport(services, tool),
}));
