import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

const RULE_OPACITY = 0.22;
const RULE_RISE_FRACTION = 0.2;

/** Fills its parent with one rule per `lineHeight`, each just below a line's baseline. */
export default function RuledLines({ lineHeight, color }) {
    const [height, setHeight] = useState(0);
    const lineCount = Math.floor(height / lineHeight + RULE_RISE_FRACTION);

    return (
        <View style={styles.lines} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
            {Array.from({ length: lineCount }, (_, index) => (
                <View
                    key={index}
                    style={[styles.rule, { top: (index + 1 - RULE_RISE_FRACTION) * lineHeight, backgroundColor: color }]}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    lines: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    rule: { position: 'absolute', left: 0, right: 0, height: 1, opacity: RULE_OPACITY },
});
