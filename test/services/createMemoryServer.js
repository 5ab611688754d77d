import { AppError } from '~/errors/AppError';

/** Creates the state that in-memory backend services share. Devices that are given the same server see each other's data. */
export function createMemoryServer() {
    const accounts = new Map();
    const entitlements = new Map();
    let failureCode = null;
    let clockOffsetMs = 0;

    return {
        /** Accounts by email. */
        accounts,
        /** Entitlements by uid. */
        entitlements,
        /** Shared letters by id. */
        letters: new Map(),
        /** Today's `{ letterCount, byteCount, resetsAt }` by uid. */
        usage: new Map(),
        /** The accepted requestId of each deleted account, by uid. */
        deletionRequestIds: new Map(),
        refundedUserIds: new Set(),

        addAccount({ uid, email, password }) {
            const user = { uid, email, providerIds: ['password'] };
            accounts.set(email, { user, password });
            return user;
        },
        hasAccount: uid => [...accounts.values()].some(({ user }) => user.uid === uid),
        getTimeMs: () => Date.now() + clockOffsetMs,
        /** Sets the server's clock `offsetMs` ahead of the phone's. */
        setClockOffset(offsetMs) {
            clockOffsetMs = offsetMs;
        },
        setEntitlement(userId, isPro) {
            entitlements.set(userId, {
                userId,
                pro: isPro,
                purchaseId: `purchase-${userId}`,
                verifiedAt: new Date().toISOString(),
            });
        },
        /** Makes every request reject with the AppError `code`, until it is called with null. */
        setFailureCode(code) {
            failureCode = code;
        },
        assertAvailable() {
            if (failureCode) {
                throw new AppError(failureCode, `failureCode is ${failureCode}`);
            }
        },
    };
}
