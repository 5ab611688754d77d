import { activateLocale } from '~/global/locale';

import { BRITISH_PREFERENCES } from '../../../test/services/createFakeLocalization';
import { resetItem, spliceItems } from '../document/documentEdits';
import { resolveItem } from '../document/items';
import { convertCreationToDocument, createDocument, openDocument } from '../document/openDocument';

const TOOL = { outputFormats: ['png'], maxItemCount: 2, createDefaultParams: () => ({}) };

function getParams(document, itemIndex = 0) {
    return resolveItem(TOOL, document, document.items[itemIndex]).params;
}

function openCreation(params) {
    return openDocument(TOOL, convertCreationToDocument(TOOL, { photos: [], params }, { id: 'first', outputFormat: 'png' }));
}

beforeEach(() => activateLocale({ ...BRITISH_PREFERENCES, languageTags: ['zh-Hans-CN'], regionCode: 'CN' }));

test('a new document has the locale of the app', () => {
    expect(getParams(openDocument(TOOL, createDocument({ id: 'first' })))).toEqual({ locale: 'zh-Hans-CN' });
});

test('a creation keeps its stored locale', () => {
    expect(getParams(openCreation({ locale: 'en-US' }))).toEqual({ locale: 'en-US' });
});

test('a creation without a locale is British, with legacy typography', () => {
    expect(getParams(openCreation({}))).toEqual({ locale: 'en-GB', hasLegacyTypography: true });
});

test('an added item has the locale of its batch', () => {
    const splice = { startIndex: 1, deleteCount: 0, addedItems: [{ id: 'second' }] };

    expect(getParams(spliceItems(TOOL, openCreation({ locale: 'en-US' }), splice), 1)).toEqual({ locale: 'en-US' });
});

test('Reset gives a stored creation the locale of the app', () => {
    expect(getParams(resetItem(TOOL, openCreation({}), 0))).toEqual({ locale: 'zh-Hans-CN' });
});
