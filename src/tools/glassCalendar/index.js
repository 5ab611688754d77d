import { msg } from '@lingui/core/macro';

import { getRectCenter, UNIT_RECT } from '~/graphics/geometry';
import { removeCrop } from '~/graphics/photoTransform';
import { isLandscapePhoto } from '~/tools/shared/aspectRatio';
import { createCalendarTool } from '~/tools/shared/calendars/createCalendarTool';

import { GLASS_STYLES } from './glassStyles';

// The pane goes to the side away from the subjects. Crops are ignored, so that it stays in place during one.
function getDefaultStyleId(photos) {
    if (!photos.every(photo => isLandscapePhoto(removeCrop(photo)))) {
        return 'bottom';
    }
    const subjectOffsetSum = photos.reduce((sum, photo) => sum + getRectCenter(photo.subject ?? UNIT_RECT).x - 0.5, 0);
    return subjectOffsetSum < 0 ? 'right' : 'left';
}

export const glassCalendarTool = createCalendarTool({
    id: 'glassCalendar',
    title: msg`Glass Calendar`,
    isPro: true,
    styles: GLASS_STYLES,
    getDefaultStyleId,
});
