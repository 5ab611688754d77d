import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Text, useTheme } from 'react-native-paper';

import { SOLAR_TERMS } from '~/color/solarTermPalettes';
import { getSolarTermIndex } from '~/color/solarTerms';
import Touchable from '~/components/controls/Touchable';
import OptionScroller from '~/editor/controls/OptionScroller';
import SelectionRing from '~/editor/controls/SelectionRing';
import { useEditor, useParam } from '~/editor/session/editorContext';
import { formatIsoDate } from '~/global/dates';
import { MIN_TARGET_SIZE, RADII, SPACING } from '~/global/theme';
import { useCenteredSelection } from '~/tools/shared/useCenteredSelection';

function TermOption({ term, isCurrent, isSelected, ...touchableProps }) {
    const { t } = useLingui();
    const { colors } = useTheme();
    const termName = t(term.name);

    return (
        <Touchable
            role="radio"
            aria-label={isCurrent ? t`${termName}, now` : termName}
            aria-checked={isSelected}
            {...touchableProps}
        >
            <SelectionRing isSelected={isSelected} borderRadius={RADII.md}>
                <View style={styles.swatches}>
                    {term.colors.map(({ hex }) => (
                        <View key={hex} style={[styles.swatch, { backgroundColor: hex }]} />
                    ))}
                </View>
                <View
                    style={[styles.names, { backgroundColor: isCurrent ? colors.primaryContainer : colors.surfaceVariant }]}
                >
                    <View style={styles.firstLine}>
                        <Text variant="titleMedium">{term.chineseName}</Text>
                        {isCurrent && (
                            <Text
                                variant="labelSmall"
                                style={[styles.badge, { color: colors.onPrimary, backgroundColor: colors.primary }]}
                            >{t`Now`}</Text>
                        )}
                    </View>
                    {termName !== term.chineseName && <Text variant="labelMedium">{termName}</Text>}
                </View>
            </SelectionRing>
        </Touchable>
    );
}

/** The 24 terms with their colours. Today's term is highlighted, and the list opens on the selected one. */
export default function TermPicker() {
    const { t } = useLingui();
    const { session } = useEditor();
    const selectedIndex = useParam('termIndex');
    const currentIndex = getSolarTermIndex(formatIsoDate(new Date()));
    const { scrollViewRef, handleOptionLayout } = useCenteredSelection(selectedIndex);

    return (
        <OptionScroller label={t`Solar term`} scrollViewRef={scrollViewRef}>
            {SOLAR_TERMS.map((term, termIndex) => (
                <TermOption
                    key={term.englishName}
                    term={term}
                    isCurrent={termIndex === currentIndex}
                    isSelected={termIndex === selectedIndex}
                    onLayout={event => handleOptionLayout(termIndex, event)}
                    onPress={() => session.updateParams({ termIndex, hasLegacyCaption: false })}
                />
            ))}
        </OptionScroller>
    );
}

const styles = StyleSheet.create({
    swatches: { flexDirection: 'row' },
    swatch: { flexGrow: 1, minWidth: SPACING.xl, height: MIN_TARGET_SIZE },
    names: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
    firstLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
    badge: { paddingHorizontal: SPACING.sm, borderRadius: RADII.full, overflow: 'hidden' },
});
