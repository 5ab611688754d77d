/** Returns Apple and Google sign-in for the Auth emulator, which accepts JSON claims as an ID token. */
export function createFakeFederatedSignIn(userName = 'writer') {
    return {
        providerIds: ['apple.com', 'google.com'],
        async requestCredential(providerId) {
            const email = `${userName}@${providerId.replace('.com', '.example')}`;
            return { providerId, idToken: JSON.stringify({ sub: email, email, email_verified: true }) };
        },
    };
}
