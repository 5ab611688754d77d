import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import { Text, useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';

import LockBadge, { getLockableLabel } from '~/components/controls/LockBadge';
import Touchable from '~/components/controls/Touchable';
import { useSelection } from '~/components/hooks/useSelection';
import { useTranslateText } from '~/components/hooks/useTranslateText';
import ScreenHeader from '~/components/layout/ScreenHeader';
import ScrollScreen from '~/components/layout/ScrollScreen';
import { getMaxPhotoCount } from '~/editor/document/items';
import { logError } from '~/global/logger';
import { useServices } from '~/global/ServicesContext';
import { RADII, SPACING } from '~/global/theme';
import { useProGate } from '~/navigation/useProGate';
import { selectIsItemLocked } from '~/store/reducers/account';
import { TOOLS } from '~/tools/registry';
import { TILE_DESCRIPTIONS } from '~/tools/tileDescriptions';
import { getTilePicture } from '~/tools/tilePictures';

import AssetStrip from './AssetStrip';
import { useToolLaunch } from './useToolLaunch';

const PICTURE_SIZE = 56;

function getSectionTitle(usedCount, selectedCount) {
    if (usedCount === selectedCount) {
        return { 1: msg`Choose a tool`, 2: msg`With both photos` }[selectedCount] ?? msg`With all ${selectedCount} photos`;
    }
    return usedCount === 1 ? msg`With the first photo` : msg`With the first ${usedCount} photos`;
}

// Groups the tools by how many of the selected photos they take, most first.
function listSections(selectedCount) {
    const getUsedCount = tool => Math.min(selectedCount, getMaxPhotoCount(tool));
    return [...new Set(TOOLS.map(getUsedCount))]
        .sort((first, second) => second - first)
        .map(usedCount => ({
            usedCount,
            title: getSectionTitle(usedCount, selectedCount),
            tools: TOOLS.filter(tool => getUsedCount(tool) === usedCount),
        }));
}

function ToolRow({ tool, onPress }) {
    const translateText = useTranslateText();
    const { colors } = useTheme();
    const isLocked = useSelector(state => selectIsItemLocked(state, tool));

    return (
        <Touchable
            aria-label={getLockableLabel(translateText(tool.title), isLocked)}
            accessibilityHint={translateText(TILE_DESCRIPTIONS[tool.id])}
            onPress={onPress}
            style={styles.row}
        >
            <Image source={getTilePicture(tool.id)} alt="" style={styles.picture} />
            <View style={styles.text}>
                <Text variant="titleSmall">{translateText(tool.title)}</Text>
                <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
                    {translateText(TILE_DESCRIPTIONS[tool.id])}
                </Text>
            </View>
            {isLocked && <LockBadge />}
        </Touchable>
    );
}

/** Opens `assets` in the tool that the user chooses. The copies of an incoming share are deleted when the screen closes. */
export default function ToolChooser({ route }) {
    const { t } = useLingui();
    const { assets, isIncomingShare } = route.params;
    const { incomingShares } = useServices();
    const runIfUnlocked = useProGate();
    const { selectedItems, selectedIds, toggleItem } = useSelection(assets);
    const { launchTool, launchOverlay } = useToolLaunch(selectedItems);

    useEffect(
        () => () => {
            if (isIncomingShare) {
                incomingShares.releasePhotos(assets).catch(error => logError('releaseSharedPhotos', error));
            }
        },
        [assets, incomingShares, isIncomingShare],
    );

    // At least one photo stays selected.
    function toggleAsset(asset) {
        if (selectedIds.some(id => id !== asset.id)) {
            toggleItem(asset);
        }
    }

    return (
        <>
            <ScreenHeader title={isIncomingShare ? t`Shared to Deckle` : t`Continue in…`} />
            <AssetStrip assets={assets} selectedIds={selectedIds} onToggle={toggleAsset} />
            <ScrollScreen>
                {listSections(selectedIds.length).map(({ usedCount, title, tools }) => (
                    <View key={usedCount} style={styles.section}>
                        <Text variant="titleLarge" role="heading">
                            {t(title)}
                        </Text>
                        {tools.map(tool => (
                            <ToolRow key={tool.id} tool={tool} onPress={() => runIfUnlocked(tool, () => launchTool(tool))} />
                        ))}
                    </View>
                ))}
            </ScrollScreen>
            {launchOverlay}
        </>
    );
}

const styles = StyleSheet.create({
    section: { gap: SPACING.sm },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: RADII.md },
    text: { flex: 1 },
});
