import { StyleSheet, View } from 'react-native';
import { Image } from 'expo-image';
import { Icon, Text, useTheme } from 'react-native-paper';

import Touchable from '~/components/controls/Touchable';
import OptionScroller from '~/editor/controls/OptionScroller';
import SelectionRing from '~/editor/controls/SelectionRing';
import { usePanelSizes } from '~/editor/controls/usePanelSizes';
import { useEditor } from '~/editor/session/editorContext';
import { ICON_SIZES, RADII, SPACING } from '~/global/theme';

import { useCenteredSelection } from '../useCenteredSelection';

function CaptionedPhoto({ item, isSelected, ...touchableProps }) {
    const { getPhotoUri } = useEditor();
    const { colors } = useTheme();
    const { photoThumbnailSize } = usePanelSizes();
    const sizeStyle = { width: photoThumbnailSize, height: photoThumbnailSize - SPACING.md };
    const captionColor = isSelected ? colors.primary : colors.onSurfaceVariant;

    return (
        <Touchable role="radio" aria-label={item.label} aria-checked={isSelected} style={styles.item} {...touchableProps}>
            <SelectionRing isSelected={isSelected} borderRadius={RADII.sm}>
                {item.photo ? (
                    <Image source={getPhotoUri(item.photo)} alt="" cachePolicy="memory" style={sizeStyle} />
                ) : (
                    <View style={[styles.gap, sizeStyle]}>
                        <Icon source="image-off-outline" size={ICON_SIZES.lg} color={colors.warning} />
                    </View>
                )}
            </SelectionRing>
            <Text variant="labelSmall" style={{ color: item.hasWarning ? colors.warning : captionColor }}>
                {item.caption}
            </Text>
        </Touchable>
    );
}

/** A row of photos that keeps the selected one in view. Each of `items` is `{ photo, caption, label, hasWarning }`. */
export default function CaptionedPhotoStrip({ label, items, selectedIndex, onSelect }) {
    const { scrollViewRef, handleOptionLayout } = useCenteredSelection(selectedIndex);

    return (
        <OptionScroller label={label} scrollViewRef={scrollViewRef}>
            {items.map((item, index) => (
                <CaptionedPhoto
                    key={item.label}
                    item={item}
                    isSelected={index === selectedIndex}
                    onLayout={event => handleOptionLayout(index, event)}
                    onPress={() => onSelect(index)}
                />
            ))}
        </OptionScroller>
    );
}

const styles = StyleSheet.create({
    gap: { alignItems: 'center', justifyContent: 'center' },
    item: { alignItems: 'center' },
});
