import { AppError } from '~/errors/AppError';

/** Creates a prompt that records `promptMessages` and succeeds, unless it has a failure code or the phone no passcode. */
export function createFakeLocalAuthentication() {
    const promptMessages = [];
    let hasPasscode = true;
    let failureCode = null;

    return {
        getHasPasscode: async () => hasPasscode,
        async authenticateUser(promptMessage) {
            if (!hasPasscode) {
                throw new AppError('authentication-failed', 'hasPasscode is false');
            }
            promptMessages.push(promptMessage);
            if (failureCode) {
                throw new AppError(failureCode, `failureCode is ${failureCode}`);
            }
        },

        promptMessages,
        setHasPasscode(value) {
            hasPasscode = value;
        },
        setFailureCode(code) {
            failureCode = code;
        },
    };
}
