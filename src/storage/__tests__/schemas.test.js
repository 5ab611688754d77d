import * as v from 'valibot';

import { createTestCreation } from '../../../test/editor/createTestCreation';
import { createSentLetter, createTestLetter } from '../../../test/letters/letterFactories';
import { CREATION_RECORD } from '../creationRecord';
import { LETTER_RECORD } from '../letterRecord';
import { DATE_SCHEMA, TIMESTAMP_SCHEMA } from '../schemas';

test.each([
    ['2028-02-29T23:59:59.999Z', true],
    ['2027-03-01T12:00:00Z', true],
    ['2027-02-29T12:00:00.000Z', false],
    ['2027-03-00T12:00:00.000Z', false],
    ['2027-03-32T12:00:00.000Z', false],
    ['2027-13-01T12:00:00.000Z', false],
    ['2027-03-01T12:60:00.000Z', false],
    ['2027-03-01T25:00:00.000Z', false],
    ['2027-03-01T12:00:00+01:00', false],
    ['2027-03-01', false],
    ['yesterday', false],
    [1_800_000_000_000, false],
])('the timestamp %p has validity %p', (value, isValid) => {
    expect(v.is(TIMESTAMP_SCHEMA, value)).toBe(isValid);
});

test.each([
    ['2028-02-29', true],
    ['2027-04-31', false],
    ['1 March', false],
])('the date %p has validity %p', (value, isValid) => {
    expect(v.is(DATE_SCHEMA, value)).toBe(isValid);
});

test.each([
    { updatedAt: 'yesterday' },
    { deletedAt: true },
    { pages: [] },
    { pages: [{ type: 'image' }] },
    { status: 'lost' },
])('a letter with %j is invalid', fields => {
    expect(v.is(LETTER_RECORD.schema, { ...createTestLetter(), ...fields })).toBe(false);
});

test('a sent letter whose account was deleted is valid', () => {
    expect(v.is(LETTER_RECORD.schema, createSentLetter({ ownerId: null, ownerEmail: null }))).toBe(true);
});

test.each([
    { outputUri: '' },
    { outputUri: '..' },
    { outputUri: 'a/b' },
    { sourceUris: [null] },
    { photos: [{}] },
    { width: 0 },
])('a creation with %j is invalid', fields => {
    expect(v.is(CREATION_RECORD.schema, createTestCreation(fields))).toBe(false);
});
