import { defineTool } from '~/editor/defineTool';
import { formatDisplayDate } from '~/global/dates';
import { createPhotoRequest } from '~/tools/shared/photoRequest';

import { ARCHIVE_PAGE_SIZE, getArchiveLayout } from './archiveLayout';
import { findPageIndex, listArchiveMonths } from './archiveMonths';
import { drawGlassArchive } from './drawGlassArchive';
import GlassArchiveControls from './GlassArchiveControls';

function formatMonth({ isoMonth }) {
    return isoMonth ? formatDisplayDate(isoMonth, 'MMMM yyyy') : 'Undated';
}

function getFileTitle({ photos, params, outputFormat, pageIndex }) {
    const title = params.title.trim() || 'Glass Archive';
    return outputFormat === 'pdf' ? title : `${title} – ${formatMonth(listArchiveMonths(photos)[pageIndex])}`;
}

function getPageTitle({ photos, pageIndex }) {
    const months = listArchiveMonths(photos);
    return `${formatMonth(months[pageIndex])} · ${pageIndex + 1} of ${months.length}`;
}

function getPhotoFrame({ photos, selectedPhotoIndex }) {
    const { tiles } = getArchiveLayout({ photos, pageIndex: findPageIndex(photos, selectedPhotoIndex) });
    return tiles.find(tile => tile.photoIndex === selectedPhotoIndex);
}

export const glassArchiveTool = defineTool({
    id: 'glassArchive',
    title: 'Glass Archive',
    groupId: 'colorAndTime',
    isPro: true,
    photoCount: { min: 1, max: 60 },
    outputFormats: ['jpeg', 'pdf'],
    formatTitles: { jpeg: 'This month', pdf: 'All months' },
    textFields: { title: { label: 'Title', maxLength: 40 } },
    createDefaultParams: () => ({ title: '' }),
    getOutputSize: () => ARCHIVE_PAGE_SIZE,
    getPageCount: ({ photos }) => listArchiveMonths(photos).length,
    getPageTitle,
    getFileTitle,
    getPhotoRequests: context => getArchiveLayout(context).tiles.map(tile => createPhotoRequest(context.photos, tile)),
    getPhotoFrame,
    drawArtwork: drawGlassArchive,
    Controls: GlassArchiveControls,
});
