import { randomUUID } from 'node:crypto';

import { LOOPBACK_HOST, PORTS, TEST_LOGIN } from '../../dev/localConfig';

const SIGN_UP_URL = `http://${LOOPBACK_HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=demo`;

/** Creates a unique account in the Auth emulator. The result is also a credential for `auth.signIn`. */
export async function createEmulatorAccount() {
    const login = { ...TEST_LOGIN, email: `${randomUUID()}@example.com` };
    const response = await fetch(SIGN_UP_URL, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(login),
    });
    if (!response.ok) {
        throw new Error(`accounts:signUp returned status ${response.status}`);
    }
    const { localId, refreshToken } = await response.json();
    return { uid: localId, refreshToken, providerId: 'password', ...login };
}
