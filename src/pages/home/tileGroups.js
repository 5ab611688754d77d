import { ROUTES } from '~/navigation/routes';
import { TOOLS } from '~/tools/registry';

const GROUPS = [
    { id: 'photoCreation', title: 'Photo Creation' },
    { id: 'colorAndTime', title: 'Colour & Time' },
    { id: 'ticketsAndPost', title: 'Tickets & Post' },
    { id: 'more', title: 'More' },
];

const TOOL_TILES = TOOLS.map(({ id, title, groupId, isPro }) => ({
    id,
    title,
    groupId,
    isPro,
    routeName: ROUTES.toolEditor,
    routeParams: { toolId: id },
}));

const PAGE_TILES = [
    { id: 'scanAndVerify', title: 'Scan & Verify', groupId: 'ticketsAndPost', routeName: ROUTES.scanAndVerify },
    { id: 'ticketStubs', title: 'Ticket Stubs', groupId: 'ticketsAndPost', routeName: ROUTES.ticketStubs },
    { id: 'stampCollection', title: 'Stamp Collection', groupId: 'ticketsAndPost', routeName: ROUTES.stampCollection },
    { id: 'album', title: 'Album', groupId: 'more', routeName: ROUTES.album },
    { id: 'livePhoto', title: 'Video to Live Photo', groupId: 'more', routeName: ROUTES.livePhoto },
];

export const TILE_GROUPS = GROUPS.map(group => ({
    ...group,
    tiles: [...TOOL_TILES, ...PAGE_TILES].filter(tile => tile.groupId === group.id),
}));
