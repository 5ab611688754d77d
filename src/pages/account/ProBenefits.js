import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Image } from 'expo-image';
import { Text, useTheme } from 'react-native-paper';

import Envelope from '~/components/letters/Envelope';
import PaperPreview from '~/components/letters/PaperPreview';
import { LARGE_FONT_SCALE, RADII, SPACING } from '~/global/theme';
import { ENVELOPES, PALETTES, STATIONERY } from '~/letters/themes';
import { TOOLS } from '~/tools/registry';
import { PRO_STYLE_PICTURES, TILE_PICTURES } from '~/tools/tilePictures';

const listProItems = (items = []) => items.filter(item => item.isPro);

const PRO_TOOLS = listProItems(TOOLS);
const PRO_ENVELOPES = listProItems(ENVELOPES);
const PRO_PALETTES = listProItems(PALETTES);
const PRO_STATIONERY = listProItems(STATIONERY);
const PRO_STYLE_COUNT = TOOLS.flatMap(tool => listProItems(tool.styles)).length;
const TOOLS_WITH_PRO_STYLES = TOOLS.flatMap(tool => {
    const styleTitles = listProItems(tool.styles).map(style => style.title);
    return styleTitles.length > 0 ? [{ id: tool.id, title: tool.title, description: `Adds ${styleTitles.join(', ')}` }] : [];
});

const getProPaletteId = sampleIndex => PRO_PALETTES[sampleIndex % PRO_PALETTES.length].id;

function ToolSample({ id, width }) {
    return <Image source={TILE_PICTURES[id]} style={[styles.picture, { width }]} />;
}

function StyleSample({ id, width }) {
    return <Image source={PRO_STYLE_PICTURES[id]} style={[styles.picture, { width }]} />;
}

function EnvelopeSample({ id, index, width }) {
    return <Envelope themeIds={{ envelopeId: id, paletteId: getProPaletteId(index) }} width={width} />;
}

function StationerySample({ id, index, width }) {
    return <PaperPreview themeIds={{ stationeryId: id, paletteId: getProPaletteId(index + 1) }} width={width} />;
}

function BenefitGroup({ heading, items, maxColumnCount, width, Sample }) {
    const { colors } = useTheme();
    const { fontScale } = useWindowDimensions();
    const columnCount = fontScale > LARGE_FONT_SCALE ? maxColumnCount - 1 : maxColumnCount;
    const itemWidth = Math.floor((width - SPACING.md * (columnCount - 1)) / columnCount);

    return (
        <View style={styles.group}>
            <Text variant="titleLarge" role="heading">
                {heading}
            </Text>
            <View style={styles.grid}>
                {items.map(({ id, title, description }, index) => (
                    <View key={id} accessible style={{ width: itemWidth }}>
                        <Sample id={id} index={index} width={itemWidth} />
                        <Text variant="labelLarge" style={styles.title}>
                            {title}
                        </Text>
                        {description && (
                            <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
                                {description}
                            </Text>
                        )}
                    </View>
                ))}
            </View>
        </View>
    );
}

const BENEFIT_GROUPS = [
    { heading: `${PRO_TOOLS.length} more tools`, items: PRO_TOOLS, maxColumnCount: 3, Sample: ToolSample },
    {
        heading: `${PRO_ENVELOPES.length} envelopes, ${PRO_PALETTES.length} palettes`,
        items: PRO_ENVELOPES,
        maxColumnCount: 2,
        Sample: EnvelopeSample,
    },
    {
        heading: `${PRO_STATIONERY.length} writing papers`,
        items: PRO_STATIONERY,
        maxColumnCount: 3,
        Sample: StationerySample,
    },
    { heading: `${PRO_STYLE_COUNT} more styles`, items: TOOLS_WITH_PRO_STYLES, maxColumnCount: 3, Sample: StyleSample },
];

/** Everything that is marked `isPro` in the tool registry and the letter themes. */
export default function ProBenefits({ width }) {
    return BENEFIT_GROUPS.map(group => <BenefitGroup key={group.heading} width={width} {...group} />);
}

const styles = StyleSheet.create({
    group: { gap: SPACING.md },
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
    picture: { aspectRatio: 1, borderRadius: RADII.md },
    title: { marginTop: SPACING.sm },
});
