import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { logError } from '~/global/logger';

/**
 * Returns the permission state of `service`, or 'undetermined' until it is known. It prompts on first use, and reads
 * the state again when the user returns from the system settings.
 */
export function usePermission(service) {
    const [permission, setPermission] = useState('undetermined');

    useEffect(() => {
        async function updatePermission({ shouldPrompt }) {
            try {
                const state = await service.getPermission();
                setPermission(state === 'undetermined' && shouldPrompt ? await service.requestPermission() : state);
            } catch (error) {
                logError('updatePermission', error);
                setPermission('denied');
            }
        }

        updatePermission({ shouldPrompt: true });
        const subscription = AppState.addEventListener('change', appState => {
            if (appState === 'active') {
                updatePermission({ shouldPrompt: false });
            }
        });
        return () => subscription.remove();
    }, [service]);

    return permission;
}
