import { selectUser } from '~/store/reducers/account';

import { ROUTES } from './routes';
import { useGate } from './useGate';

/** Returns `runIfSignedIn(action)`. Signed out, it opens Sign in, and `action` runs after a successful sign-in. */
export function useSignInGate() {
    const runGated = useGate(ROUTES.signIn);
    return action => runGated(state => selectUser(state) !== null, action);
}
