import { Text, View } from 'react-native';

import { FONT_FAMILIES } from '~/global/fonts';
import { getParagraphText, hasMark } from '~/letters/document';

import LetterText from './LetterText';
import RuledLines from './RuledLines';

function getFontFamily(node) {
    if (hasMark(node, 'bold')) {
        return hasMark(node, 'italic') ? FONT_FAMILIES.letterBoldItalic : FONT_FAMILIES.letterBold;
    }
    return hasMark(node, 'italic') ? FONT_FAMILIES.letterItalic : FONT_FAMILIES.letter;
}

/** One paragraph of a page. `colors` are the palette's, and `font` is `{ fontSize, lineHeight }`. */
export default function LetterParagraph({ paragraph, colors, font, isRuled }) {
    const plainText = getParagraphText(paragraph);

    function renderNode(node, index) {
        if (node.type === 'hardBreak') {
            return '\n';
        }
        const highlightStyle = hasMark(node, 'highlight') && { backgroundColor: colors.highlight };
        return (
            <Text key={index} style={[{ fontFamily: getFontFamily(node) }, highlightStyle]}>
                {node.text}
            </Text>
        );
    }

    return (
        <View style={{ minHeight: font.lineHeight }}>
            {isRuled && <RuledLines lineHeight={font.lineHeight} color={colors.accent} />}
            {plainText !== '' && (
                <LetterText plainText={plainText} style={[font, { color: colors.ink, fontFamily: FONT_FAMILIES.letter }]}>
                    {paragraph.content.map(renderNode)}
                </LetterText>
            )}
        </View>
    );
}
