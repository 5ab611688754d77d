import * as fc from 'fast-check';

import { findMonthError } from '../calendarChecks';
import { addFailedIndices, assignSlotPhotos, COVER_SLOT_INDEX, listMonthIndices, listSlotPhotos } from '../monthPhotos';

const PARAMS = { startMonthIndex: 0, shouldMatchCaptureMonths: true };

// `captureMonths` counts from 1, and a photo without an entry is undated.
function createPhotos(names, captureMonths = []) {
    return Array.from(names, (fileName, index) => ({
        fileName,
        capturedOn: captureMonths[index] ? `2026-${String(captureMonths[index]).padStart(2, '0')}-01` : null,
    }));
}

function formatPages(photos, paramOverrides) {
    const params = { ...PARAMS, ...paramOverrides };
    const slotPhotos = listSlotPhotos({ photos, params });
    return listMonthIndices(params)
        .map(monthIndex => slotPhotos[monthIndex]?.fileName ?? '_')
        .join('');
}

function assignPhotos(photos, photosBySlotIndex, paramOverrides) {
    return assignSlotPhotos({ photos, params: { ...PARAMS, ...paramOverrides } }, photosBySlotIndex);
}

test.each([0, 8])('fewer than twelve undated photos repeat in order from startMonthIndex %i', startMonthIndex => {
    expect(formatPages(createPhotos('abcde'), { startMonthIndex })).toBe('abcdeabcdeab');
});

test('photos are assigned to their capture months for any startMonthIndex', () => {
    const photos = createPhotos('lkjihgfedcba', [12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1]);

    expect(formatPages(photos, { startMonthIndex: 8 })).toBe('ijklabcdefgh');
});

test('a photo whose month is assigned fills the first unassigned month', () => {
    expect(formatPages(createPhotos('abcdefghijkl', [3, 3, 1]))).toBe('cbadefghijkl');
});

test('photos that are all from one month keep the order picked', () => {
    expect(formatPages(createPhotos('abc', [8, 8, 8]))).toBe('abcabcabcabc');
});

test('without shouldMatchCaptureMonths, photos keep the order picked', () => {
    expect(formatPages(createPhotos('abc', [3, 2, 1]), { shouldMatchCaptureMonths: false })).toBe('abcabcabcabc');
});

test('of three or more photos, each is shown and none on two consecutive pages', () => {
    fc.assert(
        fc.property(fc.array(fc.nat(12), { minLength: 3, maxLength: 12 }), fc.nat(11), (captureMonths, startMonthIndex) => {
            const pages = formatPages(createPhotos('abcdefghijkl'.slice(0, captureMonths.length), captureMonths), {
                startMonthIndex,
            });

            expect(new Set(pages).size).toBe(captureMonths.length);
            expect(pages).not.toMatch(/(.)\1/);
        }),
    );
});

test('a new photo changes only its own month', () => {
    expect(formatPages(assignPhotos(createPhotos('abc'), { 4: { fileName: 'X' } }))).toBe('abcaXcabcabc');
});

test('a photo that no month uses is removed', () => {
    const photos = assignPhotos(createPhotos('abcdefghijkl'), { 0: { fileName: 'X' } });

    expect(photos.map(photo => photo.fileName).join('')).toBe('Xbcdefghijkl');
});

test('a new cover photo changes no month', () => {
    const photos = assignPhotos(createPhotos('abcdefghijkl'), { [COVER_SLOT_INDEX]: { fileName: 'X' } }, { hasCover: true });

    expect(formatPages(photos)).toBe('abcdefghijkl');
    expect(listSlotPhotos({ photos, params: PARAMS })[COVER_SLOT_INDEX].fileName).toBe('X');
});

test('a caption over the limit blocks the export', () => {
    const photos = [{ caption: 'x'.repeat(60) }, { caption: 'x'.repeat(61) }];

    expect(findMonthError({ photos, params: PARAMS })).toBe('The caption for February is too long.');
});

describe('an unreadable file', () => {
    const photos = addFailedIndices({ photos: createPhotos('abdefghijk'), failedIndices: [2, 11] });

    test('leaves a gap and shifts no later month', () => {
        expect(formatPages(photos)).toBe('ab_defghijk_');
    });

    test('keeps its gap when another gap is filled', () => {
        expect(formatPages(assignPhotos(photos, { 2: { fileName: 'X' } }))).toBe('abXdefghijk_');
    });

    test('blocks the export until its month has a photo', () => {
        expect(findMonthError({ photos, params: PARAMS })).toBe('March has no photo. Choose one in Photos.');
    });
});
