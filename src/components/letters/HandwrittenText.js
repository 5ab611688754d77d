import { useEffect, useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import { loadAsync } from 'expo-font';

import { CHINESE_FONT_ASSETS, CHINESE_HANDWRITING_FAMILY, FONT_FAMILIES } from '~/global/fonts';
import { logError } from '~/global/logger';
import { ensureFontsLoaded } from '~/graphics/graphicsService';
import { getChineseFace } from '~/graphics/typography/chineseFaces';
import { hasChineseLetters, splitChineseRuns } from '~/graphics/typography/chineseRuns';

function MixedRuns({ text, fontSize }) {
    const [isFontLoaded, setIsFontLoaded] = useState(false);
    useEffect(() => {
        // Only Skia's copy of the font supports glyph queries.
        Promise.all([loadAsync(CHINESE_FONT_ASSETS), ensureFontsLoaded({ hasChinese: true })])
            .then(() => setIsFontLoaded(true))
            .catch(error => logError('loadChineseFont', error));
    }, []);

    const { scale, isHandwritten } = getChineseFace(FONT_FAMILIES.handwriting, text);
    const chineseStyle = [{ fontSize: scale * fontSize }, isFontLoaded && isHandwritten && styles.chinese];
    return splitChineseRuns(text).map((run, index) => (
        <Text key={index} style={run.isChinese && chineseStyle}>
            {run.text}
        </Text>
    ));
}

/** One line of handwriting, whose Chinese matches its Latin letters as it does on a drawn card. */
export default function HandwrittenText({ text, fontSize, style }) {
    return (
        <Text allowFontScaling={false} numberOfLines={1} style={[styles.latin, { fontSize }, style]}>
            {hasChineseLetters(text) ? <MixedRuns text={text} fontSize={fontSize} /> : text}
        </Text>
    );
}

const styles = StyleSheet.create({
    latin: { fontFamily: FONT_FAMILIES.handwriting },
    chinese: { fontFamily: CHINESE_HANDWRITING_FAMILY },
});
