import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Image } from 'expo-image';
import { Text, useTheme } from 'react-native-paper';

import { useEditor } from '~/components/editor/editorContext';
import SelectionRing from '~/components/editor/SelectionRing';
import { usePanelSizes } from '~/components/editor/usePanelSizes';
import Touchable from '~/components/Touchable';
import { RADII, SPACING } from '~/global/theme';

function CaptionedPhoto({ item, isSelected, ...touchableProps }) {
    const { getPhotoUri } = useEditor();
    const { colors } = useTheme();
    const { photoThumbnailSize } = usePanelSizes();
    const sizeStyle = { width: photoThumbnailSize, height: photoThumbnailSize - SPACING.md };
    const captionColor = isSelected ? colors.primary : colors.onSurfaceVariant;

    return (
        <Touchable role="radio" aria-label={item.label} aria-checked={isSelected} style={styles.item} {...touchableProps}>
            <SelectionRing isSelected={isSelected} borderRadius={RADII.sm}>
                <Image source={getPhotoUri(item.photo)} alt="" cachePolicy="memory" style={sizeStyle} />
            </SelectionRing>
            <Text variant="labelSmall" style={{ color: item.hasWarning ? colors.warning : captionColor }}>
                {item.caption}
            </Text>
        </Touchable>
    );
}

/** A row of photos that keeps the selected one in view. Each of `items` is `{ photo, caption, label, hasWarning }`. */
export default function CaptionedPhotoStrip({ label, items, selectedIndex, onSelect }) {
    const windowWidth = useWindowDimensions().width;
    const scrollViewRef = useRef(null);
    const itemCentersRef = useRef([]);

    const centerSelection = useCallback(
        ({ animated }) => {
            const itemCenter = itemCentersRef.current[selectedIndex] ?? 0;
            scrollViewRef.current?.scrollTo({ x: Math.max(0, itemCenter - windowWidth / 2), animated });
        },
        [selectedIndex, windowWidth],
    );

    function handleItemLayout(index, { x, width }) {
        itemCentersRef.current[index] = x + width / 2;
        if (index === selectedIndex) {
            centerSelection({ animated: false });
        }
    }

    useEffect(() => centerSelection({ animated: true }), [centerSelection]);

    return (
        <View role="radiogroup" aria-label={label} style={styles.group}>
            <ScrollView
                ref={scrollViewRef}
                horizontal
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={styles.items}
            >
                {items.map((item, index) => (
                    <CaptionedPhoto
                        key={item.label}
                        item={item}
                        isSelected={index === selectedIndex}
                        onLayout={event => handleItemLayout(index, event.nativeEvent.layout)}
                        onPress={() => onSelect(index)}
                    />
                ))}
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    group: { marginHorizontal: -SPACING.lg },
    items: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.md },
    item: { alignItems: 'center' },
});
