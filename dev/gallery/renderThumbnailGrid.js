import { Skia } from '@shopify/react-native-skia';

import { FONT_FAMILIES } from '~/global/fonts';
import { fitRect } from '~/graphics/geometry';
import { decodeImage, encodeImage, getImageSize } from '~/graphics/images';
import { renderImage } from '~/graphics/passes';
import { runInResourceScope } from '~/graphics/resourceScope';
import { drawImage } from '~/graphics/shaders';
import { drawText } from '~/graphics/typography/text';

const PICTURE_EDGE_PX = 480;
const LABEL_HEIGHT_PX = 40;
const GAP_PX = 20;
const CELL_SIZE = { width: PICTURE_EDGE_PX + GAP_PX, height: PICTURE_EDGE_PX + LABEL_HEIGHT_PX + GAP_PX };
const BACKGROUND_COLOR = '#2b2927';
const LABEL_STYLE = {
    fontFamily: FONT_FAMILIES.printed,
    fontSize: 20,
    color: 'white',
    align: 'center',
    verticalAlign: 'center',
};

function drawCell(canvas, { fileName, thumbnailBytes }, x, y) {
    const image = decodeImage(thumbnailBytes);
    drawImage(canvas, image, fitRect(getImageSize(image), { x, y, width: PICTURE_EDGE_PX, height: PICTURE_EDGE_PX }));
    drawText(canvas, fileName, { x, y: y + PICTURE_EDGE_PX, width: PICTURE_EDGE_PX, height: LABEL_HEIGHT_PX }, LABEL_STYLE);
}

/** Returns a PNG file with a labelled grid of `cells`, each `{ fileName, thumbnailBytes }`. */
export function renderThumbnailGrid(cells) {
    const columnCount = Math.ceil(Math.sqrt(cells.length));
    const rowCount = Math.ceil(cells.length / columnCount);
    const size = { width: columnCount * CELL_SIZE.width + GAP_PX, height: rowCount * CELL_SIZE.height + GAP_PX };

    function drawCells(canvas) {
        canvas.drawColor(Skia.Color(BACKGROUND_COLOR));
        cells.forEach((cell, index) => {
            const x = GAP_PX + (index % columnCount) * CELL_SIZE.width;
            const y = GAP_PX + Math.floor(index / columnCount) * CELL_SIZE.height;
            drawCell(canvas, cell, x, y);
        });
    }

    return runInResourceScope(() => encodeImage(renderImage(size, drawCells), 'png'));
}
