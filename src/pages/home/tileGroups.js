import { msg } from '@lingui/core/macro';

import { ROUTES } from '~/navigation/routes';
import { TOOLS } from '~/tools/registry';

const GROUPS = [
    { id: 'photoCreation', title: msg`Photo Creation` },
    { id: 'colorAndTime', title: msg`Colour & Time` },
    { id: 'ticketsAndPost', title: msg`Tickets & Post` },
    { id: 'more', title: msg`More` },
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
    { id: 'scanAndVerify', title: msg`Scan & Verify`, groupId: 'ticketsAndPost', routeName: ROUTES.scanAndVerify },
    { id: 'ticketStubs', title: msg`Ticket Stubs`, groupId: 'ticketsAndPost', routeName: ROUTES.ticketStubs },
    { id: 'stampCollection', title: msg`Stamp Collection`, groupId: 'ticketsAndPost', routeName: ROUTES.stampCollection },
    { id: 'album', title: msg`Album`, groupId: 'more', routeName: ROUTES.album },
    { id: 'livePhoto', title: msg`Video to Live Photo`, groupId: 'more', routeName: ROUTES.livePhoto },
];

export const TILE_GROUPS = GROUPS.map(group => ({
    ...group,
    tiles: [...TOOL_TILES, ...PAGE_TILES].filter(tile => tile.groupId === group.id),
}));
