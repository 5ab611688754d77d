import { useMemo } from 'react';
import { FlatList, PixelRatio, StyleSheet, useWindowDimensions, View } from 'react-native';
import { LinearGradient } from 'expo-linear-gradient';
import { Icon } from 'react-native-paper';

import { useScrollOverflow } from '~/components/layout/useScrollOverflow';
import { FONT_FAMILIES } from '~/global/fonts';
import { ICON_SIZES, SPACING } from '~/global/theme';
import { getPaperLayout } from '~/letters/artwork/paper';
import { splitParagraph } from '~/letters/textBlocks';
import { getTextDirection } from '~/letters/textDirection';
import { resolveLetterTheme } from '~/letters/themes';

import LetterParagraph from './LetterParagraph';
import LetterSpans from './LetterSpans';
import LetterText from './LetterText';
import Paper from './Paper';
import RuledLines from './RuledLines';

// The same sizes as dom/letterPage.css.
const BODY_FONT = { fontSize: 19, lineHeight: 30 };
const TITLE_FONT = { fontSize: 30, lineHeight: 38 };
const MAX_TITLE_FONT_SCALE = 1.5;
const FADE_HEIGHT = SPACING.md;

// The scale is applied here, not by the platform, so that the rules use the exact line height.
function scaleFont({ fontSize, lineHeight }, fontScale) {
    return { fontSize: fontSize * fontScale, lineHeight: PixelRatio.roundToNearestPixel(lineHeight * fontScale) };
}

/**
 * One page of `letter` on its paper. The text scrolls inside the page, because Android draws an SVG into a bitmap of
 * its full size, and a long page would not fit in memory.
 */
export default function LetterPage({ letter, pageIndex, width, textScale }) {
    const fontScale = useWindowDimensions().fontScale * textScale;
    const { hasMoreBelow, scrollProps } = useScrollOverflow(FADE_HEIGHT);
    const page = letter.pages[pageIndex];
    const blocks = useMemo(() => page.content.flatMap(splitParagraph), [page]);
    const { colors } = resolveLetterTheme(letter).palette;
    const { marginXFraction, marginYFraction, isRuled } = getPaperLayout(letter);
    const font = scaleFont(BODY_FONT, fontScale);
    const titleFont = scaleFont(TITLE_FONT, Math.min(fontScale, MAX_TITLE_FONT_SCALE));
    const marginX = width * marginXFraction;
    const fadeStyle = [styles.fade, { left: marginX, right: marginX }];
    const transparentPaper = `${colors.paper}00`;

    const title = (
        <LetterText
            role="heading"
            direction={getTextDirection(letter.title)}
            style={[styles.title, titleFont, { color: colors.accent }]}
        >
            <LetterSpans nodes={[{ text: letter.title }]} />
        </LetterText>
    );

    return (
        <Paper themeIds={letter} width={width} style={styles.fill}>
            <View style={[styles.fill, { marginVertical: width * marginYFraction - FADE_HEIGHT }]}>
                <FlatList
                    {...scrollProps}
                    data={blocks}
                    renderItem={({ item }) => <LetterParagraph block={item} colors={colors} font={font} isRuled={isRuled} />}
                    // Android cannot select text in a view that was detached and attached again.
                    removeClippedSubviews={false}
                    contentContainerStyle={[styles.content, { paddingHorizontal: marginX }]}
                    ListHeaderComponent={pageIndex === 0 ? title : null}
                    ListFooterComponent={isRuled ? <RuledLines lineHeight={font.lineHeight} color={colors.accent} /> : null}
                    ListFooterComponentStyle={styles.fill}
                />
                <LinearGradient colors={[colors.paper, transparentPaper]} style={[fadeStyle, styles.topFade]} />
                <LinearGradient colors={[transparentPaper, colors.paper]} style={[fadeStyle, styles.bottomFade]} />
                {/* A page that is cut between two paragraphs would otherwise look complete. */}
                {hasMoreBelow && (
                    <View testID="more-text-mark" style={styles.moreTextMark}>
                        <Icon source="chevron-double-down" size={ICON_SIZES.md} color={colors.accent} />
                    </View>
                )}
            </View>
        </Paper>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    content: { flexGrow: 1, paddingVertical: FADE_HEIGHT },
    title: { marginBottom: SPACING.lg, fontFamily: FONT_FAMILIES.letterItalic },
    fade: { position: 'absolute', height: FADE_HEIGHT, pointerEvents: 'none' },
    topFade: { top: 0 },
    bottomFade: { bottom: 0 },
    moreTextMark: { position: 'absolute', bottom: -SPACING.md, alignSelf: 'center', pointerEvents: 'none' },
});
