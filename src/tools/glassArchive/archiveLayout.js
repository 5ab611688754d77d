import { insetRect, offsetRect } from '~/graphics/geometry';

import { listArchiveMonths } from './archiveMonths';
import { layoutMosaic } from './mosaicLayout';

/** 8 × 10 in at 300 dpi. */
export const ARCHIVE_PAGE_SIZE = { width: 2400, height: 3000 };

const MAX_MOSAIC_SIZE = { width: 1860, height: 1960 };
const CARD_PADDING_PX = { x: 90, y: 60 };
const MIN_HEADING_WIDTH_PX = 1400;
const HEADING_HEIGHT_PX = 220;
const CAPTION_HEIGHT_PX = 150;
const CAPTION_TEXT_HEIGHT_PX = 100;
const TIMELINE_HEIGHT_PX = 200;
const UNDATED_FOOTER_HEIGHT_PX = CARD_PADDING_PX.x - CARD_PADDING_PX.y;

/** Returns a page's `month` and its rectangles. The card wraps its photos, and `tiles` holds `{ photoIndex, rect }`. */
export function getArchiveLayout({ photos, pageIndex }) {
    const month = listArchiveMonths(photos)[pageIndex];
    const photoIndices = [...new Set([month.coverIndex, ...month.photoIndices])];
    const { size, rects, gap } = layoutMosaic(
        photoIndices.map(photoIndex => photos[photoIndex]),
        MAX_MOSAIC_SIZE,
    );
    const footerHeight = month.isoMonth ? TIMELINE_HEIGHT_PX : UNDATED_FOOTER_HEIGHT_PX;
    const width = Math.max(size.width, MIN_HEADING_WIDTH_PX);
    const height = HEADING_HEIGHT_PX + CAPTION_HEIGHT_PX + size.height + footerHeight;
    const x = (ARCHIVE_PAGE_SIZE.width - width) / 2;
    const y = (ARCHIVE_PAGE_SIZE.height - height) / 2;
    const mosaicLeft = (ARCHIVE_PAGE_SIZE.width - size.width) / 2;
    const mosaicTop = y + HEADING_HEIGHT_PX + CAPTION_HEIGHT_PX;

    return {
        month,
        cardRect: insetRect({ x, y, width, height }, -CARD_PADDING_PX.x, -CARD_PADDING_PX.y),
        headingRect: { x, y, width, height: HEADING_HEIGHT_PX },
        captionRect: { x, y: y + HEADING_HEIGHT_PX, width, height: CAPTION_TEXT_HEIGHT_PX },
        timelineRect: { x, y: mosaicTop + size.height, width, height: footerHeight },
        tiles: rects.map((rect, index) => ({
            photoIndex: photoIndices[index],
            rect: offsetRect(rect, mosaicLeft, mosaicTop),
        })),
        tileCornerRadius: gap,
    };
}
