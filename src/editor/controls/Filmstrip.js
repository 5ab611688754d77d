import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { FlashList } from '@shopify/flash-list';
import { Image } from 'expo-image';
import { Text, useTheme } from 'react-native-paper';
import { shallowEqual } from 'react-redux';

import Touchable from '~/components/controls/Touchable';
import { useIsKeyboardVisible } from '~/components/layout/useIsKeyboardVisible';
import { resolveItem } from '~/editor/document/items';
import { selectItemCount } from '~/editor/session/createEditorSession';
import { useEditor, useEditorState } from '~/editor/session/editorContext';
import { MAX_FONT_SCALES, RADII, SPACING } from '~/global/theme';

import ChoiceChip from './ChoiceChip';
import SelectionRing from './SelectionRing';
import { usePanelSizes } from './usePanelSizes';
import { formatPhotoNumber } from './valueFormats';

const THUMBNAIL_SIZE = 40;
const STRIP_HEIGHT = THUMBNAIL_SIZE + SPACING.sm;

// The list renders a removed item's cell once more, so the selectors of both kinds of option accept a missing item.

function PhotoOption({ itemIndex, isSelected, onPress }) {
    const { getPhotoUri } = useEditor();
    const { colors } = useTheme();
    const previewFileName = useEditorState(state => state.document.items[itemIndex]?.photos[0].previewFileName);
    const hasOwnParams = useEditorState(state => Object.keys(state.document.items[itemIndex]?.params ?? {}).length > 0);

    return (
        <Touchable role="radio" aria-label={formatPhotoNumber(itemIndex)} aria-checked={isSelected} onPress={onPress}>
            <SelectionRing isSelected={isSelected} borderRadius={RADII.sm}>
                <Image
                    source={previewFileName && getPhotoUri({ previewFileName })}
                    alt=""
                    recyclingKey={previewFileName}
                    // The cache would keep each photo at the size of its file.
                    cachePolicy="none"
                    style={styles.thumbnail}
                />
            </SelectionRing>
            {hasOwnParams && (
                <View style={[styles.editedMark, { backgroundColor: colors.primary, borderColor: colors.surface }]} />
            )}
        </Touchable>
    );
}

function TitleOption({ itemIndex, ...chipProps }) {
    const { tool } = useEditor();
    const title = useEditorState(({ document }) => {
        const item = document.items[itemIndex];
        return item ? tool.getItemTitle({ ...resolveItem(tool, document, item), itemIndex }) : '';
    });

    return (
        <View style={styles.chip}>
            <ChoiceChip title={title} {...chipProps} />
        </View>
    );
}

function ItemOption({ itemIndex }) {
    const { tool, session } = useEditor();
    const isSelected = useEditorState(state => state.itemIndex === itemIndex);
    const Option = tool.getItemTitle ? TitleOption : PhotoOption;

    return <Option itemIndex={itemIndex} isSelected={isSelected} onPress={() => session.showItem(itemIndex)} />;
}

function ItemList() {
    const { t } = useLingui();
    const { colors } = useTheme();
    const listRef = useRef(null);
    const itemIds = useEditorState(state => state.document.items.map(item => item.id), shallowEqual);
    const itemIndex = useEditorState(state => state.itemIndex);
    const [itemNumber, itemCount] = [itemIndex + 1, itemIds.length];

    useEffect(() => {
        listRef.current.scrollToIndex({ index: itemIndex, viewPosition: 0.5, animated: true });
    }, [itemIndex]);

    return (
        <View style={[styles.filmstrip, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
            <Text
                variant="labelMedium"
                maxFontSizeMultiplier={MAX_FONT_SCALES.heading}
                style={[styles.counter, { color: colors.onSurfaceVariant }]}
            >
                {t`${itemNumber} of ${itemCount}`}
            </Text>
            <View role="radiogroup" aria-label={t`Batch`} style={styles.list}>
                <FlashList
                    ref={listRef}
                    horizontal
                    data={itemIds}
                    keyExtractor={itemId => itemId}
                    renderItem={({ index }) => <ItemOption itemIndex={index} />}
                    keyboardShouldPersistTaps="always"
                    showsHorizontalScrollIndicator={false}
                />
            </View>
        </View>
    );
}

/** Chooses the item of a batch that is on screen. It stays above the keyboard, except on a short screen. */
export default function Filmstrip() {
    const isBatch = useEditorState(state => selectItemCount(state) > 1);
    const isKeyboardVisible = useIsKeyboardVisible();
    const { isShortScreen } = usePanelSizes();

    return isBatch && !(isKeyboardVisible && isShortScreen) ? <ItemList /> : null;
}

const styles = StyleSheet.create({
    filmstrip: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingVertical: SPACING.xs,
        borderTopWidth: StyleSheet.hairlineWidth,
    },
    counter: { minWidth: 2 * SPACING.xxl, paddingHorizontal: SPACING.xs, textAlign: 'center' },
    list: { flex: 1, height: STRIP_HEIGHT },
    thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
    chip: { height: STRIP_HEIGHT, justifyContent: 'center', paddingRight: SPACING.sm },
    editedMark: {
        position: 'absolute',
        top: 0,
        right: 0,
        width: SPACING.md,
        height: SPACING.md,
        borderWidth: 2,
        borderRadius: RADII.full,
    },
});
