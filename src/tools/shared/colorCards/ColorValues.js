import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Icon, Text, useTheme } from 'react-native-paper';

import { convertHexToBytes } from '~/color/hex';
import Touchable from '~/components/controls/Touchable';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import { useTranslateText } from '~/components/hooks/useTranslateText';
import SwatchControl from '~/editor/controls/SwatchControl';
import { useServices } from '~/global/ServicesContext';
import { ICON_SIZES, RADII, SPACING } from '~/global/theme';
import { showToast } from '~/global/toast';

function CopyButton({ title, value }) {
    const { t } = useLingui();
    const { clipboard } = useServices();
    const { colors } = useTheme();
    const [copyValue] = useAsyncAction('copyColorValue', async () => {
        await clipboard.copyText(value);
        showToast(msg`Copied ${value}`);
    });

    return (
        <Touchable
            aria-label={t`Copy ${title} ${value}`}
            onPress={copyValue}
            style={[styles.button, { backgroundColor: colors.surfaceVariant }]}
        >
            <View style={styles.buttonTitle}>
                <Text variant="labelSmall" style={{ color: colors.onSurfaceVariant }}>
                    {title}
                </Text>
                <Icon source="content-copy" size={ICON_SIZES.sm} color={colors.onSurfaceVariant} />
            </View>
            <Text variant="labelMedium">{value}</Text>
        </Touchable>
    );
}

/** Shows the name, hex and RGB value of one of `namedColors`. A tap on a value copies it. */
export default function ColorValues({ namedColors }) {
    const { t } = useLingui();
    const translateText = useTranslateText();
    const [pressedIndex, setPressedIndex] = useState(0);
    const selectedIndex = Math.min(pressedIndex, namedColors.length - 1);
    const { name, hex } = namedColors[selectedIndex];

    return (
        <>
            <SwatchControl
                label={t`Colour`}
                options={namedColors.map((color, index) => ({ id: index, title: color.name, color: color.hex }))}
                selectValue={() => selectedIndex}
                onChange={setPressedIndex}
            />
            <View style={styles.buttons}>
                <CopyButton title={t`Name`} value={translateText(name)} />
                <CopyButton title={t`Hex`} value={hex} />
                <CopyButton title="RGB" value={convertHexToBytes(hex).join(', ')} />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
    button: { flexGrow: 1, padding: SPACING.sm, borderRadius: RADII.md },
    buttonTitle: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.xs },
});
