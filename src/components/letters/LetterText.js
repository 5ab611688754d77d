import { StyleSheet, Text } from 'react-native';

/** A selectable block of letter text, aligned by `direction`, 'ltr' or 'rtl'. Its `style` includes the font scale. */
export default function LetterText({ direction, style, ...textProps }) {
    const directionStyle = direction === 'rtl' ? styles.rightToLeft : styles.leftToRight;

    return <Text selectable allowFontScaling={false} style={[directionStyle, style]} {...textProps} />;
}

const styles = StyleSheet.create({
    leftToRight: { textAlign: 'left', writingDirection: 'ltr' },
    rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
});
