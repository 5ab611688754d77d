import { useEffect } from 'react';
import { msg } from '@lingui/core/macro';
import { StackActions } from '@react-navigation/native';

import { logError } from '~/global/logger';
import { useServices } from '~/global/ServicesContext';
import { subscribeToForeground } from '~/global/subscribeToForeground';
import { showErrorToast } from '~/global/toast';

import { ROUTES } from './routes';

/** Opens the tool chooser over the current screen for photos that another app shares, at launch or while the app runs. */
export function useIncomingShares(navigationRef) {
    const { incomingShares, links } = useServices();

    useEffect(() => {
        async function openPendingShare() {
            try {
                const assets = await incomingShares.takePhotos();
                if (assets.length > 0) {
                    navigationRef.dispatch(StackActions.push(ROUTES.toolChooser, { assets, isIncomingShare: true }));
                }
            } catch (error) {
                logError('takeSharedPhotos', error);
                showErrorToast(msg`What you shared didn’t reach Deckle. Please share it again.`);
            }
        }

        openPendingShare();
        // A share also arrives as a link, which is its only sign in split screen, where the app is already in the foreground.
        const stopFunctions = [links.subscribeToUrls(openPendingShare), subscribeToForeground(openPendingShare)];
        return () => stopFunctions.forEach(stop => stop());
    }, [incomingShares, links, navigationRef]);
}
