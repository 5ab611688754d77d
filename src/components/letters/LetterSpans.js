import { Platform, StyleSheet, Text } from 'react-native';

import { getLetterFontFamily } from '~/global/fonts';
import { hasMark } from '~/letters/document';
import { splitFontRuns } from '~/letters/fontRuns';

// Each run is a native text node, and alternating scripts could produce one per character.
const MAX_RUN_COUNT = 2000;
const LETTER_PATTERN = /\p{L}/u;

function listRuns(nodes) {
    const runs = splitFontRuns(nodes);
    return runs.length <= MAX_RUN_COUNT ? runs : nodes.map(node => ({ text: '\n', ...node, isFallback: true }));
}

// A bundled family has one face, so only a system family responds to fontWeight and fontStyle.
function getRunStyle(run) {
    const isBold = hasMark(run, 'bold');
    const isItalic = hasMark(run, 'italic');
    if (run.isFallback) {
        return [styles.fallback, isBold && styles.bold, isItalic && LETTER_PATTERN.test(run.text) && styles.italic];
    }
    return (isBold || isItalic) && { fontFamily: getLetterFontFamily({ isBold, isItalic }) };
}

/** The inline `nodes` of a paragraph or title, inside a Text in the letter font. Emoji and other scripts use the system's. */
export default function LetterSpans({ nodes, highlightColor }) {
    return listRuns(nodes).map((run, index) => (
        <Text key={index} style={[getRunStyle(run), hasMark(run, 'highlight') && { backgroundColor: highlightColor }]}>
            {run.text}
        </Text>
    ));
}

const styles = StyleSheet.create({
    fallback: { fontFamily: Platform.select({ ios: 'System', default: 'serif' }) },
    bold: { fontWeight: 'bold' },
    // Native text on iOS never slants a script that has no italic face, such as Chinese, so dots mark the emphasis.
    italic: {
        fontStyle: 'italic',
        ...Platform.select({ ios: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' } }),
    },
});
