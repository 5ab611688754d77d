import { Platform, Text } from 'react-native';
import { render, screen } from '@testing-library/react-native';

import { FONT_FAMILIES } from '~/global/fonts';

import { createText } from '../../../../test/letters/contentFactories';
import LetterSpans from '../LetterSpans';

const SYSTEM_FAMILY = Platform.OS === 'ios' ? 'System' : 'serif';

function renderText(text, ...markTypes) {
    render(
        <Text>
            <LetterSpans nodes={[createText(text, ...markTypes)]} />
        </Text>,
    );
}

test('emoji are drawn in a system font', () => {
    renderText('Yes 👍 🇬🇧');

    expect(screen.getByText('👍 🇬🇧')).toHaveStyle({ fontFamily: SYSTEM_FAMILY });
});

test.each([
    ['Hello', { fontFamily: FONT_FAMILIES.letterBold }],
    ['你好', { fontFamily: SYSTEM_FAMILY, fontWeight: 'bold' }],
])('the bold run %s has the style %j', (text, expectedStyle) => {
    renderText('Hello你好', 'bold');

    expect(screen.getByText(text)).toHaveStyle(expectedStyle);
});

test('italic Chinese is slanted, and underlined on iOS, which cannot slant it', () => {
    renderText('Hello你好', 'italic');

    expect(screen.getByText('你好')).toHaveStyle({
        fontStyle: 'italic',
        textDecorationLine: Platform.OS === 'ios' ? 'underline' : undefined,
    });
});

test('text that changes script thousands of times is one span', () => {
    renderText('a好'.repeat(5000));

    expect(screen.toJSON().children).toHaveLength(1);
});
