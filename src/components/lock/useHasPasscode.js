import { useEffect, useState } from 'react';

import { logError } from '~/global/logger';
import { useServices } from '~/global/ServicesContext';
import { subscribeToForeground } from '~/global/subscribeToForeground';

/** Returns whether the phone has a passcode, or null until that is known. It is read again on each foreground event. */
export function useHasPasscode() {
    const { localAuthentication } = useServices();
    const [hasPasscode, setHasPasscode] = useState(null);

    useEffect(() => {
        const loadHasPasscode = () =>
            localAuthentication.getHasPasscode().then(setHasPasscode, error => logError('getHasPasscode', error));
        loadHasPasscode();
        return subscribeToForeground(loadHasPasscode);
    }, [localAuthentication]);

    return hasPasscode;
}
