import { resolveItem } from '~/editor/document/items';
import { openDocument } from '~/editor/document/openDocument';
import { containsPoint, createRect, getLongEdge, getRectCenter, listCorners, rotatePoint } from '~/graphics/geometry';

import { instantJournalTool } from '..';
import { getPixel } from '../../../../test/pixels/measurePixels';
import { createSolidPhoto } from '../../../../test/pixels/photoFactories';
import { createTestArtwork, renderPixels } from '../../../../test/pixels/renderPixels';
import { getJournalLayout, JOURNAL_STYLES } from '../drawInstantJournal';
import { MAX_TILT_DEGREES } from '../sceneLayout';

const RED_PHOTO = createSolidPhoto({ color: 'red' });

function getLayout(params) {
    return getJournalLayout(createTestArtwork(instantJournalTool, { photos: [RED_PHOTO], params }));
}

function renderCornerPixel(options) {
    return getPixel(renderPixels(instantJournalTool, { ...options, maxEdgePx: 48 }), 0, 0);
}

function resolveBatch(photos, params = {}) {
    const items = photos.map(photo => ({ id: photo.fileName, photos: [photo] }));
    const document = openDocument(instantJournalTool, { params, items });
    return document.items.map(item => resolveItem(instantJournalTool, document, item));
}

describe.each(JOURNAL_STYLES)('$id', ({ id: styleId }) => {
    test.each([
        ['square', 1],
        ['portrait', 4 / 5],
        ['story', 9 / 16],
    ])('the shape %s has its aspect ratio within 4096 px', (shapeId, expectedAspectRatio) => {
        const { outputSize } = getLayout({ styleId, shapeId });

        expect(outputSize.width / outputSize.height).toBeCloseTo(expectedAspectRatio, 3);
        expect(getLongEdge(outputSize)).toBeLessThanOrEqual(4096);
    });

    test.each([-MAX_TILT_DEGREES, MAX_TILT_DEGREES])(
        'a tilt of %d keeps the picture and caption in the scene',
        tiltDegrees => {
            const { sceneSize, photoRect, captionRect } = getLayout({ styleId, tiltDegrees });

            const corners = [photoRect, captionRect]
                .flatMap(listCorners)
                .map(corner => rotatePoint(corner, tiltDegrees, getRectCenter(photoRect)));

            expect(corners.filter(corner => !containsPoint(createRect(sceneSize), corner))).toEqual([]);
        },
    );
});

test('photos of different colours in a batch get the same default backdrop', () => {
    const [firstPixel, secondPixel] = resolveBatch([RED_PHOTO, createSolidPhoto({ color: 'blue' })]).map(renderCornerPixel);

    expect(secondPixel).toEqual(firstPixel);
});

test('a print without a backdrop is transparent around its edge in the default format', () => {
    const [item] = resolveBatch([RED_PHOTO], { backdropId: 'none' });

    expect(renderCornerPixel(item)[3]).toBe(0);
});
