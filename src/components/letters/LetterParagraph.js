import { View } from 'react-native';

import { FONT_FAMILIES } from '~/global/fonts';

import LetterSpans from './LetterSpans';
import LetterText from './LetterText';
import RuledLines from './RuledLines';

/** A `block` from splitParagraph. `colors` are the palette's, and `font` is `{ fontSize, lineHeight }`. */
export default function LetterParagraph({ block, colors, font, isRuled }) {
    return (
        <View style={{ minHeight: font.lineHeight }}>
            {isRuled && <RuledLines lineHeight={font.lineHeight} color={colors.accent} />}
            {block.content.length > 0 && (
                <LetterText
                    direction={block.direction}
                    style={[font, { color: colors.ink, fontFamily: FONT_FAMILIES.letter }]}
                >
                    <LetterSpans nodes={block.content} highlightColor={colors.highlight} />
                </LetterText>
            )}
        </View>
    );
}
