import { useEffect, useState } from 'react';

import { logError } from '~/global/logger';
import { useServices } from '~/global/ServicesContext';

const STATUS_WITHOUT_PRICE = { isAvailable: true, displayPrice: null };

/** Returns the store's `{ isAvailable, displayPrice }`, and asks again when the connection returns. */
export function useBillingStatus() {
    const { billing, connectivity } = useServices();
    const [status, setStatus] = useState(STATUS_WITHOUT_PRICE);

    useEffect(() => {
        const loadStatus = () => billing.getStatus().then(setStatus, error => logError('getStatus', error));
        loadStatus();
        return connectivity.subscribeToConnectivity(isOnline => isOnline && loadStatus());
    }, [billing, connectivity]);

    return status;
}
