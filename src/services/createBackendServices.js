import { createBilling } from './createBilling';
import { createFederatedSignIn, readOAuthClientIds } from './createFederatedSignIn';
import { createFirebaseServices } from './firebase/createFirebaseServices';
import { readFirebaseSettings } from './firebase/readFirebaseSettings';

/** Returns the services that reach Firebase, the app store and the identity providers of this build. */
export function createBackendServices({ keyValueStore, secureStore, crypto }) {
    return {
        ...createFirebaseServices({ settings: readFirebaseSettings(), keyValueStore, secureStore }),
        billing: createBilling(),
        federatedSignIn: createFederatedSignIn({ clientIds: readOAuthClientIds(), crypto }),
    };
}
