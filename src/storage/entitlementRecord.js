/** The last entitlement that the server confirmed for an account. Its `id` is the account's uid. */
export const ENTITLEMENT_RECORD = {
    kind: 'entitlement',
    fieldTypes: { id: 'string', userId: 'string', pro: 'boolean', verifiedAt: 'string' },
    migrations: [],
};
