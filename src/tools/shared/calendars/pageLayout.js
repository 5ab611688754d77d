import { containsPoint } from '~/graphics/geometry';
import { PAGE_SIZES } from '~/graphics/outputFormats';

import { getOption } from '../getOption';
import { listDayCells } from './monthGrid';

/** Returns the calendar's `style`, its `outputSize`, and the `pageSize` at which the style lays it out: A3 is A4 enlarged. */
export function getPageLayout(styles, { styleId, paperSize }) {
    const style = getOption(styles, styleId);
    const orientSize = ({ width, height }) => (style.isLandscape ? { width: height, height: width } : { width, height });
    return {
        style,
        outputSize: orientSize(PAGE_SIZES[paperSize]),
        pageSize: orientSize(PAGE_SIZES[paperSize === 'a3' ? 'a4' : paperSize]),
    };
}

/** Returns the one of the page's `days` whose cell holds a point, given in fractions of the page, or undefined. */
export function findDayAtPoint(page, { style, pageSize }, { x, y }) {
    const point = { x: x * pageSize.width, y: y * pageSize.height };
    return listDayCells(page, style.getDayCellsRect(pageSize, page)).find(({ rect }) => containsPoint(rect, point));
}
