import { viewDocument } from '@react-native-documents/viewer';

import { createDocumentViewer } from '../createDocumentViewer';

jest.mock('@react-native-documents/viewer', () => ({
    errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE', NULL_PRESENTER: 'NULL_PRESENTER' },
    viewDocument: jest.fn(async () => null),
}));

const openFile = () => createDocumentViewer().openFile('file:///cache/letter.ics', 'text/calendar');

test.each([
    ['UNABLE_TO_OPEN_FILE_TYPE', 'no-viewer'],
    ['NULL_PRESENTER', 'NULL_PRESENTER'],
])('the native error %s rejects with the code %s', async (code, expectedCode) => {
    viewDocument.mockRejectedValueOnce(Object.assign(new Error('native error'), { code }));

    await expect(openFile()).rejects.toMatchObject({ code: expectedCode });
});
