import { getReaderUrl } from '../localConfig.js';
import { importSource } from '../scripts/lib/importSource.mjs';

const { default: SAMPLE_LETTER } = await importSource('dev/samples/letter.json');
const { prepareSharedLetter } = await importSource('test/letters/publishLetter.js');

/** Sends the sample letter with `contentOverrides` from the preview's account `ownerId`. Resolves to `{ id, link }`. */
export async function sendSampleLetter(page, ownerId, { encryptionOptions, opensAt, ...contentOverrides } = {}) {
    const content = { ...SAMPLE_LETTER, ...contentOverrides };
    const letter = await prepareSharedLetter({ readerUrl: getReaderUrl(), ownerId, content, encryptionOptions });
    await page.evaluate(
        ([id, sharedLetter]) => window.services.sharedLetters.createSharedLetter(id, sharedLetter),
        [letter.id, { ...letter.sharedLetter, opensAt }],
    );
    return letter;
}
