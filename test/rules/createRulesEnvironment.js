import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';

import { LOOPBACK_HOST, PORTS } from '../../dev/localConfig';

export const OWNER_ID = 'owner-uid';
export const OTHER_USER_ID = 'other-uid';

/** Loads firestore.rules into a new emulator project and returns a client for each kind of caller. */
export async function createRulesEnvironment() {
    // The SDK logs a warning for every denied write.
    setLogLevel('silent');
    const rules = await readFile(path.resolve(__dirname, '../../firestore.rules'), 'utf8');
    const environment = await initializeTestEnvironment({
        projectId: `demo-rules-${randomUUID()}`,
        firestore: { host: LOOPBACK_HOST, port: PORTS.firestore, rules },
    });
    const createClient = uid => environment.authenticatedContext(uid).firestore();

    return {
        clients: {
            owner: createClient(OWNER_ID),
            otherUser: createClient(OTHER_USER_ID),
            signedOut: environment.unauthenticatedContext().firestore(),
        },
        createClient,
        seedDocument: (documentPath, data) =>
            environment.withSecurityRulesDisabled(context => setDoc(doc(context.firestore(), documentPath), data)),
        cleanUp: () => environment.cleanup(),
    };
}
