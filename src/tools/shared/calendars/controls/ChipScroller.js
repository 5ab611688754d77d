import { View } from 'react-native';

import ChoiceChip from '~/editor/controls/ChoiceChip';
import ControlLabel from '~/editor/controls/ControlLabel';
import OptionScroller from '~/editor/controls/OptionScroller';

import { useCenteredSelection } from '../../useCenteredSelection';

/** A long row of chips, one for each of `titles`, that keeps the selected one in view. */
export default function ChipScroller({ label, titles, selectedIndex, onSelect }) {
    const { scrollViewRef, handleOptionLayout } = useCenteredSelection(selectedIndex);

    return (
        <View>
            <ControlLabel text={label} />
            <OptionScroller label={label} scrollViewRef={scrollViewRef}>
                {titles.map((title, index) => (
                    <View key={title} onLayout={event => handleOptionLayout(index, event)}>
                        <ChoiceChip title={title} isSelected={index === selectedIndex} onPress={() => onSelect(index)} />
                    </View>
                ))}
            </OptionScroller>
        </View>
    );
}
