import { StyleSheet, useWindowDimensions } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import { Text, useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';

import LockBadge, { getLockableLabel } from '~/components/controls/LockBadge';
import Touchable from '~/components/controls/Touchable';
import { useTranslateText } from '~/components/hooks/useTranslateText';
import { useEditor, useParam } from '~/editor/session/editorContext';
import { useStyleGate } from '~/editor/session/useStyleGate';
import { RADII, SPACING } from '~/global/theme';
import { selectIsItemLocked } from '~/store/reducers/account';

import OptionScroller from './OptionScroller';
import SelectionRing from './SelectionRing';
import { usePanelSizes } from './usePanelSizes';
import { useStyleThumbnails } from './useStyleThumbnails';

// Four thumbnails fill the row exactly. Smaller ones leave part of a fifth in view, which shows that the row scrolls.
const FULL_ROW_STYLE_COUNT = 4;
const SCROLLING_SIZE_RATIO = 0.84;
// The width at which the longest word of a title fits at the default text size.
const TITLE_WIDTH = 78;

function StyleOption({ toolStyle, thumbnailUri, thumbnailFit, size, isSelected, onPress }) {
    const translateText = useTranslateText();
    const { colors } = useTheme();
    const { fontScale } = useWindowDimensions();
    const isLocked = useSelector(state => selectIsItemLocked(state, toolStyle));

    return (
        <Touchable
            role="radio"
            aria-label={getLockableLabel(translateText(toolStyle.title), isLocked)}
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.option, { maxWidth: Math.max(size + SPACING.sm, TITLE_WIDTH * fontScale) }]}
        >
            <SelectionRing isSelected={isSelected} borderRadius={RADII.sm}>
                <Image
                    source={thumbnailUri}
                    alt=""
                    contentFit={thumbnailFit}
                    cachePolicy="none"
                    style={{ width: size, height: size }}
                />
                {isLocked && <LockBadge isCompact style={styles.badge} />}
            </SelectionRing>
            <Text
                variant="labelMedium"
                style={[styles.title, { color: isSelected ? colors.primary : colors.onSurfaceVariant }]}
            >
                {translateText(toolStyle.title)}
            </Text>
        </Touchable>
    );
}

/**
 * The tool's styles as thumbnails of the open artwork, with the constant `thumbnailParams` over its parameters. A locked
 * style opens Support and applies after a purchase.
 */
export default function StylePicker({ thumbnailParams, thumbnailFit = 'cover' }) {
    const { t } = useLingui();
    const { tool } = useEditor();
    const styleId = useParam('styleId');
    const thumbnailUris = useStyleThumbnails(thumbnailParams);
    const applyStyle = useStyleGate(thumbnailParams);
    const sizeRatio = tool.styles.length > FULL_ROW_STYLE_COUNT ? SCROLLING_SIZE_RATIO : 1;
    const size = Math.round(usePanelSizes().styleThumbnailSize * sizeRatio);

    return (
        <OptionScroller label={t`Style`}>
            {tool.styles.map(toolStyle => (
                <StyleOption
                    key={toolStyle.id}
                    toolStyle={toolStyle}
                    thumbnailUri={thumbnailUris[toolStyle.id]}
                    thumbnailFit={thumbnailFit}
                    size={size}
                    isSelected={toolStyle.id === styleId}
                    onPress={() => applyStyle(toolStyle)}
                />
            ))}
        </OptionScroller>
    );
}

const styles = StyleSheet.create({
    title: { textAlign: 'center' },
    option: { alignSelf: 'flex-start', alignItems: 'center', gap: SPACING.xs / 2 },
    badge: { position: 'absolute', top: SPACING.xs / 2, right: SPACING.xs / 2 },
});
