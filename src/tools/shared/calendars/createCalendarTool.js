import { msg, t } from '@lingui/core/macro';

import { getAppLocale, getFirstWeekday, getPaperSizeId } from '~/global/locale';
import { createRectTransform, mapRect } from '~/graphics/affineTransform';
import { drawScaled } from '~/graphics/canvasState';
import { convertToFractionRect, createRect } from '~/graphics/geometry';

import { createPhotoRequest } from '../photoRequest';
import { findCoverError, findLegibilityError, findMonthError } from './calendarChecks';
import { formatPageTitle, getCalendarPage, getStartDate, listPageSlotIndices } from './calendarPage';
import { formatMonthRange, formatYearRange } from './calendarText';
import CalendarControls from './controls/CalendarControls';
import { addFailedIndices, GAP_INDEX, MONTH_INDICES } from './monthPhotos';
import { getPageLayout } from './pageLayout';
import { drawGapMark, renderGapPhoto } from './photoGap';
import DayTapOverlay from './yearlyDates/DayTapOverlay';
import { loadYearlyDateParams } from './yearlyDates/storedDates';

const DEFAULT_PARAMS = {
    shouldMatchCaptureMonths: true,
    hasCover: false,
    coverTitle: '',
    hasWeekNumbers: false,
    hasLunarDates: false,
    hasSolarTerms: false,
    yearlyDates: [],
};

function rescaleRect(rect, fromSize, toSize) {
    return { ...rect, ...mapRect(createRectTransform(createRect(toSize)), convertToFractionRect(rect, fromSize)) };
}

function getPageTitle(context) {
    return formatPageTitle(getCalendarPage(context));
}

function getExportSummary(context) {
    return context.outputFormat === 'pdf'
        ? formatMonthRange(getAppLocale(), getStartDate(context.params))
        : getPageTitle(context);
}

function getFileTitle(context) {
    const { isCover } = getCalendarPage(context);
    const isOneMonth = context.outputFormat !== 'pdf' && !isCover;
    const period = isOneMonth ? getPageTitle(context) : formatYearRange(getStartDate(context.params));
    return t`Calendar ${period}`;
}

/**
 * Creates a calendar tool from its own fields and its `styles`. Besides `id`, `title` and `isPro`, a style has
 * `isLandscape`, `getPhotoFrameRect(pageSize, page)`, `getDayCellsRect(pageSize, page)`, `isLegible(page)` and
 * `drawPage(canvas, page, pageSize, bleedRect)`.
 */
export function createCalendarTool({ getDefaultStyleId, ...toolFields }) {
    const getLayout = ({ params }) => getPageLayout(toolFields.styles, params);

    function createDefaultParams({ photos }) {
        const today = new Date();
        return {
            ...DEFAULT_PARAMS,
            firstWeekday: getFirstWeekday(),
            paperSize: getPaperSizeId(),
            styleId: getDefaultStyleId(photos),
            year: today.getFullYear(),
            startMonthIndex: today.getMonth(),
        };
    }

    function getPhotoFrame(context) {
        const { style, pageSize, outputSize } = getLayout(context);
        const page = getCalendarPage(context);
        const rect = rescaleRect(style.getPhotoFrameRect(pageSize, page), pageSize, outputSize);
        return page.photoIndex === GAP_INDEX ? null : { photoIndex: page.photoIndex, rect };
    }

    function getPhotoRequests(context) {
        const frame = getPhotoFrame(context);
        return frame ? [createPhotoRequest(context.photos, frame)] : [];
    }

    function drawArtwork(canvas, context) {
        const { style, pageSize, outputSize } = getLayout(context);
        const page = getCalendarPage(context);
        const bleedRect = rescaleRect(context.bleedRect, outputSize, pageSize);

        drawScaled(canvas, pageSize, createRect(outputSize), () => {
            if (page.photoIndex === GAP_INDEX) {
                style.drawPage(canvas, { ...page, photo: renderGapPhoto() }, pageSize, bleedRect);
                drawGapMark(canvas, style.getPhotoFrameRect(pageSize, page), page.locale);
            } else {
                style.drawPage(canvas, page, pageSize, bleedRect);
            }
        });
    }

    return {
        ...toolFields,
        groupId: 'colorAndTime',
        photoCount: { min: 1, max: MONTH_INDICES.length },
        outputFormats: ['jpeg', 'pdf'],
        formatTitles: { jpeg: msg`This month`, pdf: msg`Whole year` },
        // Stored creations have this name for the index of their page.
        pageParamName: 'monthIndex',
        persistedParamNames: ['styleId', 'firstWeekday', 'paperSize', 'hasWeekNumbers', 'hasLunarDates', 'hasSolarTerms'],
        legacyParams: { startMonthIndex: 0, shouldMatchCaptureMonths: false, yearlyDates: [] },
        createDefaultParams,
        loadInitialParams: loadYearlyDateParams,
        mapPickedPhotos: addFailedIndices,
        getDefaultOutputFormat: ({ params }) => (params.hasCover ? 'pdf' : 'jpeg'),
        findExportError: context =>
            findCoverError(context) ?? findMonthError(context) ?? findLegibilityError(context, getLayout(context).style),
        getOutputSize: context => getLayout(context).outputSize,
        getPageCount: ({ params }) => listPageSlotIndices(params).length,
        getPageTitle,
        getExportSummary,
        getFileTitle,
        getPhotoRequests,
        getPhotoFrame,
        drawArtwork,
        Controls: CalendarControls,
        Overlay: DayTapOverlay,
    };
}
