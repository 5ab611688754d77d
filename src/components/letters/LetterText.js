import { StyleSheet, Text } from 'react-native';

import { isRightToLeft } from '~/letters/textDirection';

/** A selectable block of letter text, aligned by the direction of `plainText`. Its `style` includes the font scale. */
export default function LetterText({ plainText, style, ...textProps }) {
    const directionStyle = isRightToLeft(plainText) ? styles.rightToLeft : styles.leftToRight;

    return <Text selectable allowFontScaling={false} style={[directionStyle, style]} {...textProps} />;
}

const styles = StyleSheet.create({
    leftToRight: { textAlign: 'left', writingDirection: 'ltr' },
    rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
});
