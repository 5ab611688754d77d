import { msg } from '@lingui/core/macro';
import { CommonActions } from '@react-navigation/native';

/** The collection's tabs by letter status, which is also each tab's route name. */
export const LETTER_TABS = {
    private: {
        title: msg`Private`,
        icon: 'lock',
        emptyTitle: msg`No private letters yet`,
        emptyBody: msg`Write something just for you, then tap Keep private. It is never sent.`,
        illustration: { envelopeId: 'lace', paletteId: 'sage', stationeryId: 'deckle' },
    },
    draft: {
        title: msg`Drafts`,
        icon: 'pencil',
        emptyTitle: msg`No drafts yet`,
        emptyBody: msg`Write a few lines to someone you miss. Your letter waits here until it is ready.`,
        illustration: { envelopeId: 'classic', paletteId: 'ivory', stationeryId: 'deckle' },
    },
    sent: {
        title: msg`Sent`,
        icon: 'send',
        emptyTitle: msg`No sent letters yet`,
        emptyBody: msg`Write a letter and send it as a link or QR code. Only someone with the link can read it.`,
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
