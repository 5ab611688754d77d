import { View } from 'react-native';

import { FONT_FAMILIES } from '~/global/fonts';
import { getParagraphText } from '~/letters/document';

import LetterSpans from './LetterSpans';
import LetterText from './LetterText';
import RuledLines from './RuledLines';

/** One paragraph of a page. `colors` are the palette's, and `font` is `{ fontSize, lineHeight }`. */
export default function LetterParagraph({ paragraph, colors, font, isRuled }) {
    const plainText = getParagraphText(paragraph);

    return (
        <View style={{ minHeight: font.lineHeight }}>
            {isRuled && <RuledLines lineHeight={font.lineHeight} color={colors.accent} />}
            {plainText !== '' && (
                <LetterText plainText={plainText} style={[font, { color: colors.ink, fontFamily: FONT_FAMILIES.letter }]}>
                    <LetterSpans nodes={paragraph.content} highlightColor={colors.highlight} />
                </LetterText>
            )}
        </View>
    );
}
