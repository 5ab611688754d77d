import { CommonActions } from '@react-navigation/native';

/** The collection's tabs by letter status, which is also each tab's route name. */
export const LETTER_TABS = {
    private: {
        title: 'Private',
        icon: 'lock',
        emptyTitle: 'No private letters yet',
        emptyBody: 'Write something just for you, then tap Keep private. It is never sent.',
        illustration: { envelopeId: 'lace', paletteId: 'sage', stationeryId: 'deckle' },
    },
    draft: {
        title: 'Drafts',
        icon: 'pencil',
        emptyTitle: 'No drafts yet',
        emptyBody: 'Write a few lines to someone you miss. Your letter waits here until it is ready.',
        illustration: { envelopeId: 'classic', paletteId: 'ivory', stationeryId: 'deckle' },
    },
    sent: {
        title: 'Sent',
        icon: 'send',
        emptyTitle: 'No sent letters yet',
        emptyBody: 'Write a letter and send it as a link or QR code. Only someone with the link can read it.',
        illustration: { envelopeId: 'airmail', paletteId: 'sky', stationeryId: 'deckle' },
    },
};

/** Closes every screen above Home and shows the tab of `status`, with the optional `nextRoute` in front of it. */
export function returnToTab(navigation, status, nextRoute) {
    navigation.dispatch(state => {
        const homeRoute = { ...state.routes[0], params: { screen: status } };
        const routes = nextRoute ? [homeRoute, nextRoute] : [homeRoute];
        return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
}
