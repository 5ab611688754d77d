import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { Text } from 'react-native-paper';

import ScrollScreen from '~/components/layout/ScrollScreen';
import { SPACING } from '~/global/theme';
import { useProGate } from '~/navigation/useProGate';

import DraftList from './DraftList';
import { TILE_GROUPS } from './tileGroups';
import ToolTile from './ToolTile';

const MIN_TILE_WIDTH = 100;
// The width of the longest word in a title at the default text size.
const LONGEST_WORD_WIDTH = 82;
const TILE_GAP = SPACING.md;

function getTileWidth({ width, fontScale }) {
    const rowWidth = width - 2 * SPACING.lg + TILE_GAP;
    const minTileWidth = Math.max(MIN_TILE_WIDTH, LONGEST_WORD_WIDTH * fontScale);
    const columnCount = Math.max(1, Math.floor(rowWidth / (minTileWidth + TILE_GAP)));
    return Math.floor(rowWidth / columnCount) - TILE_GAP;
}

export default function ToolGrid() {
    const { t } = useLingui();
    const navigation = useNavigation();
    const runIfUnlocked = useProGate();
    const tileWidth = getTileWidth(useWindowDimensions());

    function openTile(tile) {
        runIfUnlocked(tile, () => navigation.navigate(tile.routeName, tile.routeParams));
    }

    return (
        <ScrollScreen contentStyle={styles.content}>
            <DraftList />
            {TILE_GROUPS.map(group => (
                <View key={group.id} style={styles.group}>
                    <Text variant="titleLarge" role="heading">
                        {t(group.title)}
                    </Text>
                    <View style={styles.tiles}>
                        {group.tiles.map(tile => (
                            <ToolTile key={tile.id} tile={tile} width={tileWidth} onPress={() => openTile(tile)} />
                        ))}
                    </View>
                </View>
            ))}
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    content: { gap: SPACING.xl },
    group: { gap: SPACING.md },
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
