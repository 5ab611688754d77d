import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { useTranslateText } from '~/components/hooks/useTranslateText';
import { useEditorState } from '~/editor/session/editorContext';
import { MIN_TARGET_SIZE, SPACING } from '~/global/theme';

import ControlLabel from './ControlLabel';
import { useBinding } from './useBinding';

/** A switch for a boolean value. */
export default function SwitchControl({ label, ...bindingProps }) {
    const translateText = useTranslateText();
    const { selectValue, changeValue } = useBinding(bindingProps);
    const isOn = useEditorState(selectValue);

    return (
        <View style={styles.row}>
            <ControlLabel text={label} />
            <Switch
                accessibilityLabel={translateText(label)}
                value={isOn}
                hitSlop={SPACING.md}
                onValueChange={changeValue}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: MIN_TARGET_SIZE },
});
