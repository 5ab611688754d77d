import { createCalendarTool } from '~/tools/calendars/createCalendarTool';
import { isLandscapePhoto } from '~/tools/calendars/monthPhotos';

import { GLASS_STYLES } from './glassStyles';

// The photo fills the page, so the page takes the orientation that crops most photos least.
function getDefaultStyleId(photos) {
    return photos.filter(isLandscapePhoto).length > photos.length / 2 ? 'left' : 'bottom';
}

export const glassCalendarTool = createCalendarTool({
    id: 'glassCalendar',
    title: 'Glass Calendar',
    isPro: true,
    styles: GLASS_STYLES,
    getDefaultStyleId,
});
