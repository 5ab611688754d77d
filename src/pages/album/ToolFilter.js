import { ScrollView, StyleSheet, View } from 'react-native';

import ChoiceChip from '~/editor/controls/ChoiceChip';
import { SPACING } from '~/global/theme';
import { getToolTitle } from '~/pages/shared/creationDetails';

/** Chooses one of `toolIds`, or null for all of them. */
export default function ToolFilter({ toolIds, selectedToolId, onSelect }) {
    return (
        <View role="radiogroup" aria-label="Filter by tool">
            <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
                {[null, ...toolIds].map(toolId => (
                    <ChoiceChip
                        key={String(toolId)}
                        title={toolId ? getToolTitle(toolId) : 'All'}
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
