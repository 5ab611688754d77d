import { selectIsItemLocked } from '~/store/reducers/account';

import { ROUTES } from './routes';
import { useGate } from './useGate';

/** Returns `runIfUnlocked(item, action, supportParams)`. A locked item opens Support, and `action` runs after a purchase. */
export function useProGate() {
    const runGated = useGate(ROUTES.support);
    return (item, action, supportParams) => runGated(state => !selectIsItemLocked(state, item), action, supportParams);
}
