import { defineTool } from '~/editor/defineTool';
import { formatDisplayDate } from '~/global/dates';
import { createPhotoRequest } from '~/tools/shared/photoRequest';

import { ARCHIVE_PAGE_SIZE, getArchiveLayout } from './archiveLayout';
import { findPageIndex, listArchiveMonths } from './archiveMonths';
import { drawGlassArchive } from './drawGlassArchive';
import GlassArchiveControls from './GlassArchiveControls';

function getPageTitle({ photos, pageIndex }) {
    const months = listArchiveMonths(photos);
    const { isoMonth } = months[pageIndex];
    return `${isoMonth ? formatDisplayDate(isoMonth, 'MMMM yyyy') : 'Undated'} · ${pageIndex + 1} of ${months.length}`;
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
    getPhotoRequests: context => getArchiveLayout(context).tiles.map(tile => createPhotoRequest(context.photos, tile)),
    getPhotoFrame,
    drawArtwork: drawGlassArchive,
    Controls: GlassArchiveControls,
});
