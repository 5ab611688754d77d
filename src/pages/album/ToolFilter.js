import { ScrollView, StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';

import ChoiceChip from '~/editor/controls/ChoiceChip';
import { SPACING } from '~/global/theme';
import { getToolTitle } from '~/pages/shared/creationDetails';

/** Chooses one of `toolIds`, or null for all of them. */
export default function ToolFilter({ toolIds, selectedToolId, onSelect }) {
    const { t } = useLingui();
    return (
        <View role="radiogroup" aria-label={t`Filter by tool`}>
            <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
                {[null, ...toolIds].map(toolId => (
                    <ChoiceChip
                        key={String(toolId)}
                        title={toolId ? getToolTitle(toolId) : t`All`}
                        isSelected={toolId === selectedToolId}
                        onPress={() => onSelect(toolId)}
                    />
                ))}
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    chips: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
});
