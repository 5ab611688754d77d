import { useEffect } from 'react';

import { logError } from '~/global/logger';
import { useServices } from '~/global/ServicesContext';

import { ROUTES } from './routes';

// It also matches a truncated link, so that the reader shows its error. Sign-in callbacks do not match.
const LETTER_PATH_PATTERN = /\/l(\/|$)/;

/**
 * Opens the reader for a letter link that starts the app or arrives while it runs. React Navigation's own linking is
 * not used, because it drops the fragment that holds the key.
 */
export function useIncomingLinks(navigationRef) {
    const { links } = useServices();

    useEffect(() => {
        function handleUrl(url) {
            if (url && LETTER_PATH_PATTERN.test(url)) {
                // receivedAt makes an open reader fetch again when the same link arrives twice.
                navigationRef.navigate(ROUTES.letterReader, { link: url, receivedAt: Date.now() });
            }
        }

        links.getInitialUrl().then(handleUrl, error => logError('getInitialUrl', error));
        return links.subscribeToUrls(handleUrl);
    }, [links, navigationRef]);
}
