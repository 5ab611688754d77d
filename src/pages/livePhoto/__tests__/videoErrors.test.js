import { translateText } from '~/global/locale';

import { getVideoErrorMessage } from '../videoErrors';

test.each([
    ['video-too-long', 'That video is too long'],
    ['video-too-large', 'That video is too large'],
    ['video-unreadable', 'That video can’t be read'],
    ['unknown-code', 'That video couldn’t be opened'],
])('the code %s has the title "%s"', (code, expectedTitle) => {
    expect(translateText(getVideoErrorMessage({ code }).title)).toBe(expectedTitle);
});
