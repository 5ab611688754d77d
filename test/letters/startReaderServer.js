import { once } from 'node:events';
import express from 'express';

import { LOOPBACK_HOST } from '../../dev/localConfig';
import { createReaderHandler } from '../../functions/reader/createReaderHandler';
import { prepareSharedLetter } from './publishLetter';

// The emulator and cloudfunctions.net serve a function under a path prefix.
const PATH_PREFIX = '/serveReader';

/** Serves the serveReader handler in this process on a free loopback port. `firestore` is an Admin SDK client. */
export async function startReaderServer({ firestore, getAppLinkSettings, getSiteSettings }) {
    const app = express().use(PATH_PREFIX, createReaderHandler({ firestore, getAppLinkSettings, getSiteSettings }));
    const server = app.listen(0, LOOPBACK_HOST);
    await once(server, 'listening');
    const readerUrl = `http://${LOOPBACK_HOST}:${server.address().port}${PATH_PREFIX}`;

    return {
        readerUrl,
        /** Stores an encrypted letter, and returns `{ id, link, sharedLetter, getOpenCount }`. */
        async publishLetter({ content, encryptionOptions, ...fieldOverrides } = {}) {
            const letter = await prepareSharedLetter({ readerUrl, content, encryptionOptions });
            const reference = firestore.doc(`sharedLetters/${letter.id}`);
            await reference.set({ ...letter.sharedLetter, ...fieldOverrides });
            return { ...letter, getOpenCount: async () => (await reference.get()).get('openCount') };
        },
        async closeServer() {
            server.close().closeAllConnections();
            await once(server, 'close');
        },
    };
}
