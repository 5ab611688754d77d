/** The name and icon of each federated provider, by Firebase provider id. */
export const IDENTITY_PROVIDERS = {
    'apple.com': { title: 'Apple', icon: 'apple' },
    'google.com': { title: 'Google', icon: 'google' },
};
