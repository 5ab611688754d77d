/** What a scan is verified against. `seat`, `venue`, `displayName` and `checkedInAt` are optional, and are not signed. */
export const TICKET_STUB_RECORD = {
    kind: 'ticketStub',
    fieldTypes: {
        id: 'string',
        creationId: 'string',
        title: 'string',
        date: 'string',
        code: 'string',
        signature: 'string',
        createdAt: 'string',
    },
    migrations: [],
};
