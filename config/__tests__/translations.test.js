import { LANGUAGES } from '~/locales/languages';

import { listCatalogErrors } from '../catalogErrors';
import { createPermissionLocales } from '../permissionTexts';
import { readPolicyBlocks } from '../privacyPolicy';

const SOURCE_MESSAGES = {
    saved: { message: '{count, plural, one {# letter in {fileName}} other {# letters in {fileName}}}' },
};
const VALID_ENTRIES = { saved: { translation: '{fileName} 中有 {count} 封信' } };

test('a translation needs no plural forms', () => {
    expect(listCatalogErrors(SOURCE_MESSAGES, VALID_ENTRIES)).toEqual([]);
});

test.each([
    ['a message that was not extracted', {}, 'has no translation'],
    ['an empty translation', { saved: { translation: '' } }, 'has no translation'],
    ['a lost placeholder', { saved: { translation: '{count} 封信' } }, 'expected [count, fileName]'],
    ['an unused translation', { ...VALID_ENTRIES, removed: { translation: '旧' } }, 'is not in the source'],
])('%s is an error', (description, entries, expectedText) => {
    expect(listCatalogErrors(SOURCE_MESSAGES, entries)).toEqual([expect.stringContaining(expectedText)]);
});

test('the iOS permission texts are translated', () => {
    expect(createPermissionLocales()['zh-Hans'].ios.NSCameraUsageDescription).toContain('相机');
});

test.each(LANGUAGES.slice(1))('the privacy policy in $id has the blocks and placeholders of the English one', ({ id }) => {
    const describeBlock = ({ type, text }) => [type, text.match(/\{.*?\}/g)];

    expect(readPolicyBlocks(id).map(describeBlock)).toEqual(readPolicyBlocks('en').map(describeBlock));
});
