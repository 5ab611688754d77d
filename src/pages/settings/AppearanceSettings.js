import { StyleSheet, View } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Icon, Text, useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import SegmentedControl from '~/components/controls/SegmentedControl';
import Touchable from '~/components/controls/Touchable';
import { reportFailure } from '~/components/hooks/useAsyncAction';
import { ACCENTS, ICON_SIZES, RADII, SPACING } from '~/global/theme';
import { updateSettings } from '~/store/actions/settings';
import { selectSettings } from '~/store/reducers/settings';

import SettingsSection from './SettingsSection';

const COLOR_SCHEMES = [
    { id: 'system', title: msg`System` },
    { id: 'light', title: msg`Light` },
    { id: 'dark', title: msg`Dark` },
];

function AccentSwatch({ accent, isSelected, onPress }) {
    const { t } = useLingui();
    const { colors, dark } = useTheme();
    const backgroundColor = (dark ? accent.dark : accent.light).primary;

    return (
        <Touchable
            role="radio"
            aria-label={t(accent.title)}
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.swatch, { backgroundColor }]}
        >
            {isSelected && <Icon source="check" size={ICON_SIZES.lg} color={colors.onPrimary} />}
        </Touchable>
    );
}

export default function AppearanceSettings() {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const { colorScheme, accentId } = useSelector(selectSettings);

    function saveChanges(changes) {
        dispatch(updateSettings(changes)).catch(error => reportFailure('saveAppearance', error));
    }

    return (
        <SettingsSection title={t`Appearance`}>
            <View style={styles.content}>
                <SegmentedControl
                    label={t`Theme`}
                    options={COLOR_SCHEMES}
                    selectedId={colorScheme}
                    onSelect={id => saveChanges({ colorScheme: id })}
                />
                <Text variant="bodyLarge">{t`Accent colour`}</Text>
                <View role="radiogroup" aria-label={t`Accent colour`} style={styles.swatches}>
                    {ACCENTS.map(accent => (
                        <AccentSwatch
                            key={accent.id}
                            accent={accent}
                            isSelected={accent.id === accentId}
                            onPress={() => saveChanges({ accentId: accent.id })}
                        />
                    ))}
                </View>
            </View>
        </SettingsSection>
    );
}

const styles = StyleSheet.create({
    content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
    swatches: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.sm },
    swatch: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
