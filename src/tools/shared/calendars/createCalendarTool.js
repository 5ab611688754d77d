import { format } from 'date-fns/format';

import { defineTool } from '~/editor/defineTool';
import { PAGE_SIZES } from '~/graphics/outputFormats';

import { getOption } from '../getOption';
import { createPhotoRequest } from '../photoRequest';
import CalendarControls from './CalendarControls';
import { getCalendarPage } from './calendarPage';
import { MONTH_INDICES } from './monthPhotos';

const MONDAY = 1;

/**
 * Creates a calendar tool from its own fields and its `styles`. Besides `id`, `title` and `isPro`, a style has
 * `isLandscape`, `getPhotoFrameRect(pageSize, photo)` and `drawMonthPage(canvas, page, pageSize)`.
 */
export function createCalendarTool({ getDefaultStyleId, ...toolFields }) {
    const getStyle = ({ params }) => getOption(toolFields.styles, params.styleId);

    function createDefaultParams({ photos }) {
        const today = new Date();
        return {
            styleId: getDefaultStyleId(photos),
            year: today.getFullYear(),
            monthIndex: today.getMonth(),
            firstWeekday: MONDAY,
            paperSize: 'a4',
        };
    }

    function getOutputSize(context) {
        const { width, height } = PAGE_SIZES[context.params.paperSize];
        return getStyle(context).isLandscape ? { width: height, height: width } : { width, height };
    }

    function getPhotoFrame(context) {
        const { photo, photoIndex } = getCalendarPage(context);
        return { photoIndex, rect: getStyle(context).getPhotoFrameRect(getOutputSize(context), photo) };
    }

    return defineTool({
        ...toolFields,
        groupId: 'colorAndTime',
        photoCount: { min: 1, max: MONTH_INDICES.length },
        outputFormats: ['jpeg', 'pdf'],
        formatTitles: { jpeg: 'This month', pdf: 'Whole year' },
        pageParamName: 'monthIndex',
        persistedParamNames: ['styleId', 'firstWeekday', 'paperSize'],
        createDefaultParams,
        getOutputSize,
        getPageCount: ({ outputFormat }) => (outputFormat === 'pdf' ? MONTH_INDICES.length : 1),
        getPageTitle: context => format(getCalendarPage(context).monthStart, 'MMMM yyyy'),
        getPhotoRequests: context => [createPhotoRequest(context.photos, getPhotoFrame(context))],
        getPhotoFrame,
        drawArtwork: (canvas, context) =>
            getStyle(context).drawMonthPage(canvas, getCalendarPage(context), context.outputSize),
        Controls: CalendarControls,
    });
}
