import { createFileName, createFileNameGenerator } from '../fileNames';

describe('createFileName', () => {
    test.each([
        ['Calendar 2027–2028', 'Calendar 2027–2028.pdf'],
        ['Zoë’s 30th: 生日 🎉', 'Zoë’s 30th 生日 🎉.pdf'],
        ['../../a\\b', 'a b.pdf'],
        ['a*?"<>|%#b', 'a b.pdf'],
        [' .hidden. ', 'hidden.pdf'],
        ['one\r\n\ttwo\0', 'one two.pdf'],
        ['photo\u202Egpj.exe', 'photogpj.exe.pdf'],
        ['cut \uD83C', 'cut.pdf'],
        ['..', 'Deckle.pdf'],
        ['\u200B', 'Deckle.pdf'],
    ])('the title %j gives %j', (title, expectedFileName) => {
        expect(createFileName(title, '.pdf')).toBe(expectedFileName);
    });

    test('the longest name fits in 255 bytes', () => {
        expect(Buffer.byteLength(createFileName('𠮷'.repeat(400), ' (200)_MP.jpg'))).toBeLessThanOrEqual(255);
    });
});

describe('createFileNameGenerator', () => {
    test('numbers the names that differ only in case or in unsafe characters', () => {
        const generateFileName = createFileNameGenerator();

        const fileNames = ['a b', 'A/B', 'a b (2)', 'a:b'].map(title => generateFileName(title, '.png'));

        expect(fileNames).toEqual(['a b.png', 'A B (2).png', 'a b (2) (2).png', 'a b (3).png']);
    });
});
