import { useEffect, useState } from 'react';

import { logError } from '~/global/logger';
import { subscribeToForeground } from '~/global/subscribeToForeground';

/**
 * Returns the permission state of `service`, or null until it is read. It prompts on first use, and reads
 * the state again when the user returns from the system settings.
 */
export function usePermission(service) {
    const [permission, setPermission] = useState(null);

    useEffect(() => {
        async function updatePermission({ shouldPrompt }) {
            try {
                const state = await service.getPermission();
                setPermission(state);
                if (state === 'undetermined' && shouldPrompt) {
                    setPermission(await service.requestPermission());
                }
            } catch (error) {
                logError('updatePermission', error);
                setPermission('denied');
            }
        }

        updatePermission({ shouldPrompt: true });
        return subscribeToForeground(() => updatePermission({ shouldPrompt: false }));
    }, [service]);

    return permission;
}
