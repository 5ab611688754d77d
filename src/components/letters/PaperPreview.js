import { StyleSheet, Text } from 'react-native';
import { useLingui } from '@lingui/react/macro';

import { FONT_FAMILIES } from '~/global/fonts';
import { getPaperLayout } from '~/letters/artwork/paper';
import { resolveLetterTheme } from '~/letters/themes';

import Paper from './Paper';
import RuledLines from './RuledLines';

const PREVIEW_ASPECT_RATIO = 0.8;
const FONT_SIZE_FRACTION = 0.26;
const RULE_SPACING_FRACTION = 0.15;

/** A decorative sample of the paper for theme pickers. `themeIds` is `{ paletteId, stationeryId }`. */
export default function PaperPreview({ themeIds, width, height = width / PREVIEW_ASPECT_RATIO }) {
    const { t } = useLingui();
    const { colors } = resolveLetterTheme(themeIds).palette;

    return (
        <Paper themeIds={themeIds} width={width} style={[styles.paper, { height }]}>
            {getPaperLayout(themeIds).isRuled && (
                <RuledLines lineHeight={width * RULE_SPACING_FRACTION} color={colors.accent} />
            )}
            <Text
                aria-hidden
                allowFontScaling={false}
                style={[styles.sample, { color: colors.accent, fontSize: width * FONT_SIZE_FRACTION }]}
            >{t`Dear`}</Text>
        </Paper>
    );
}

const styles = StyleSheet.create({
    paper: { alignItems: 'center', justifyContent: 'center' },
    sample: { fontFamily: FONT_FAMILIES.letterItalic },
});
