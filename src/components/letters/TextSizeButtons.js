import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Text } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import Touchable from '~/components/controls/Touchable';
import { FONT_FAMILIES } from '~/global/fonts';
import { logError } from '~/global/logger';
import { TEXT_SCALES } from '~/letters/textScales';
import { updateSettings } from '~/store/actions/settings';
import { selectLetterTextScale } from '~/store/reducers/settings';

const GLYPH_SIZES = { smaller: 16, larger: 26 };

function TextSizeButton({ label, glyphSize, letterTextScale }) {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const applyScale = () => dispatch(updateSettings({ letterTextScale })).catch(error => logError('updateSettings', error));

    return (
        <Touchable aria-label={label} isDisabled={!letterTextScale} onPress={applyScale} style={styles.button}>
            <Text allowFontScaling={false} style={{ fontFamily: FONT_FAMILIES.letter, fontSize: glyphSize }}>{t`A`}</Text>
        </Touchable>
    );
}

/** Steps the text size of every letter through TEXT_SCALES. */
export default function TextSizeButtons() {
    const { t } = useLingui();
    const textScale = useSelector(selectLetterTextScale);
    const smallerScale = TEXT_SCALES.findLast(scale => scale < textScale);
    const largerScale = TEXT_SCALES.find(scale => scale > textScale);

    return (
        <View style={styles.row}>
            <TextSizeButton label={t`Smaller text`} glyphSize={GLYPH_SIZES.smaller} letterTextScale={smallerScale} />
            <TextSizeButton label={t`Larger text`} glyphSize={GLYPH_SIZES.larger} letterTextScale={largerScale} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    button: { alignItems: 'center', justifyContent: 'center' },
});
