import { useEffect, useState } from 'react';

import { logError } from '~/global/logger';
import { useServices } from '~/global/ServicesContext';
import { listQuarantinedKinds } from '~/storage/quarantine';

/** Returns the kind of each quarantined record. The list is empty until it has been read. */
export function useQuarantinedKinds() {
    const { keyValueStore } = useServices();
    const [kinds, setKinds] = useState([]);

    useEffect(() => {
        listQuarantinedKinds(keyValueStore).then(
            storedKinds => storedKinds.length > 0 && setKinds(storedKinds),
            error => logError('listQuarantinedKinds', error),
        );
    }, [keyValueStore]);

    return kinds;
}
