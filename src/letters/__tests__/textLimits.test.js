import { createPage, createParagraph, createText } from '../../../test/letters/contentFactories';
import {
    isLetterTooComplex,
    isTextTooComplex,
    MAX_DIRECTION_RUN_COUNT,
    MAX_FIELD_LENGTH,
    MAX_MARK_RUN_LENGTH,
    MAX_RIGHT_TO_LEFT_WORD_LENGTH,
} from '../textLimits';

const ACUTE_ACCENT = '\u0301';

test.each([
    ['combining marks', ACUTE_ACCENT, MAX_MARK_RUN_LENGTH],
    ['combining marks between joiners', `${ACUTE_ACCENT}\u200D`, MAX_MARK_RUN_LENGTH / 2],
    ['skin tones', '🏽', MAX_MARK_RUN_LENGTH / 2],
    ['joined Arabic letters', 'ب', MAX_RIGHT_TO_LEFT_WORD_LENGTH],
    ['Latin and Hebrew letters', 'aא ', MAX_DIRECTION_RUN_COUNT],
    ['digits and Hebrew letters', '1א ', MAX_DIRECTION_RUN_COUNT],
    ['Arabic digits and letters', '١ب ', MAX_DIRECTION_RUN_COUNT],
    ['right-to-left marks', 'a\u200F', MAX_DIRECTION_RUN_COUNT],
])('repeated %s are accepted up to their limit', (description, unit, maxCount) => {
    expect(isTextTooComplex(unit.repeat(maxCount))).toBe(false);
    expect(isTextTooComplex(unit.repeat(maxCount + 1))).toBe(true);
});

test.each([
    ['Hebrew with English names', 'נפגשנו עם Anna בתחנה בשעה 10, והלכנו יחד אל הים. '],
    ['vocalised Arabic', 'مَرْحَبًا يَا صَدِيقِي، عُمْرِي ٣٠ سَنَةً. '],
    ['Persian', 'نامه‌ات را می‌خوانم. '],
    ['Hindi', 'प्रिय मित्र, नमस्ते। '],
    ['Thai', 'น้ำที่นี่ใสมาก'],
    ['decomposed Vietnamese', 'Tiếng Việt rất đẹp. '.normalize('NFD')],
    ['emoji sequences', '👨‍👩‍👧‍👦👍🏽🏴󠁧󠁢󠁳󠁣󠁴󠁿'],
])('a page of %s that fills a letter is accepted', (description, sentence) => {
    expect(isTextTooComplex(sentence.repeat(390_000 / Buffer.byteLength(sentence)))).toBe(false);
});

test('marks are counted across text nodes', () => {
    const marks = ACUTE_ACCENT.repeat(MAX_MARK_RUN_LENGTH);

    expect(isLetterTooComplex({ pages: [createPage(createParagraph(marks, createText(marks, 'bold')))] })).toBe(true);
});

test.each(['title', 'to', 'from', 'passwordHint'])('%s is limited in length', fieldName => {
    expect(isLetterTooComplex({ [fieldName]: 'a'.repeat(MAX_FIELD_LENGTH) })).toBe(false);
    expect(isLetterTooComplex({ [fieldName]: 'a'.repeat(MAX_FIELD_LENGTH + 1) })).toBe(true);
});
