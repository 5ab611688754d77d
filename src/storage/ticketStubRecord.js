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
