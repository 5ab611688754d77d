import { msg, t } from '@lingui/core/macro';

import { DATE_FORMATS, formatDisplayDate } from '~/global/dates';
import { createPhotoRequest } from '~/tools/shared/photoRequest';

import { ARCHIVE_PAGE_SIZE, getArchiveLayout } from './archiveLayout';
import { findPageIndex, listArchiveMonths } from './archiveMonths';
import { drawGlassArchive } from './drawGlassArchive';
import GlassArchiveControls from './GlassArchiveControls';

function formatMonth({ isoMonth }) {
    return isoMonth ? formatDisplayDate(isoMonth, DATE_FORMATS.monthYear) : t`Undated`;
}

function getFileTitle({ photos, params, outputFormat, pageIndex }) {
    const title = params.title.trim() || t`Glass Archive`;
    return outputFormat === 'pdf' ? title : `${title} – ${formatMonth(listArchiveMonths(photos)[pageIndex])}`;
}

function getPageTitle({ photos, pageIndex }) {
    const months = listArchiveMonths(photos);
    const month = formatMonth(months[pageIndex]);
    const [pageNumber, pageCount] = [pageIndex + 1, months.length];
    return t`${month} · ${pageNumber} of ${pageCount}`;
}

function getPhotoFrame({ photos, selectedPhotoIndex }) {
    const { tiles } = getArchiveLayout({ photos, pageIndex: findPageIndex(photos, selectedPhotoIndex) });
    return tiles.find(tile => tile.photoIndex === selectedPhotoIndex);
}

export const glassArchiveTool = {
    id: 'glassArchive',
    title: msg`Glass Archive`,
    groupId: 'colorAndTime',
    isPro: true,
    photoCount: { min: 1, max: 60 },
    outputFormats: ['jpeg', 'pdf'],
    formatTitles: { jpeg: msg`This month`, pdf: msg`All months` },
    textFields: { title: { label: msg`Title`, maxLength: 40 } },
    createDefaultParams: () => ({ title: '' }),
    getOutputSize: () => ARCHIVE_PAGE_SIZE,
    getPageCount: ({ photos }) => listArchiveMonths(photos).length,
    getPageTitle,
    getFileTitle,
    getPhotoRequests: context => getArchiveLayout(context).tiles.map(tile => createPhotoRequest(context.photos, tile)),
    getPhotoFrame,
    drawArtwork: drawGlassArchive,
    Controls: GlassArchiveControls,
};
