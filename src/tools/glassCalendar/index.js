import { isLandscapePhoto } from '~/tools/shared/aspectRatio';
import { createCalendarTool } from '~/tools/shared/calendars/createCalendarTool';

import { GLASS_STYLES } from './glassStyles';

// On a landscape page, an upright photo cannot move sideways, so the pane may cover its subject.
function getDefaultStyleId(photos) {
    return photos.every(isLandscapePhoto) ? 'left' : 'bottom';
}

export const glassCalendarTool = createCalendarTool({
    id: 'glassCalendar',
    title: 'Glass Calendar',
    isPro: true,
    styles: GLASS_STYLES,
    getDefaultStyleId,
});
