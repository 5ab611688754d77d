import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import { Text, useTheme } from 'react-native-paper';

import { useTranslateText } from '~/components/hooks/useTranslateText';
import Envelope from '~/components/letters/Envelope';
import PaperPreview from '~/components/letters/PaperPreview';
import { THEME_TITLES } from '~/components/letters/themeTitles';
import { LARGE_FONT_SCALE, RADII, SPACING } from '~/global/theme';
import { ENVELOPES, PALETTES, STATIONERY } from '~/letters/themes';
import { TOOLS } from '~/tools/registry';
import { getProStylePicture, getTilePicture } from '~/tools/tilePictures';

const listProItems = (items = []) => items.filter(item => item.isPro);
const listProThemes = themes => listProItems(themes).map(({ id }) => ({ id, title: THEME_TITLES[id] }));

const PRO_TOOLS = listProItems(TOOLS);
const PRO_ENVELOPES = listProThemes(ENVELOPES);
const PRO_PALETTES = listProItems(PALETTES);
const PRO_STATIONERY = listProThemes(STATIONERY);
const PRO_STYLES = TOOLS.flatMap(tool => listProItems(tool.styles));
const TOOLS_WITH_PRO_STYLES = TOOLS.map(tool => ({
    id: tool.id,
    title: tool.title,
    proStyles: listProItems(tool.styles),
})).filter(({ proStyles }) => proStyles.length > 0);

const getProPaletteId = sampleIndex => PRO_PALETTES[sampleIndex % PRO_PALETTES.length].id;

function ToolSample({ id, width }) {
    return <Image source={getTilePicture(id)} style={[styles.picture, { width }]} />;
}

function StyleSample({ id, width }) {
    return <Image source={getProStylePicture(id)} style={[styles.picture, { width }]} />;
}

function EnvelopeSample({ id, index, width }) {
    return <Envelope themeIds={{ envelopeId: id, paletteId: getProPaletteId(index) }} width={width} />;
}

function StationerySample({ id, index, width }) {
    return <PaperPreview themeIds={{ stationeryId: id, paletteId: getProPaletteId(index + 1) }} width={width} />;
}

function StyleList({ toolStyles }) {
    const { t } = useLingui();
    const translateText = useTranslateText();
    const { colors } = useTheme();
    const styleTitles = toolStyles
        .map(({ title }) => translateText(title))
        .reduce((list, item) => t({ message: `${list}, ${item}`, context: 'list of names' }));

    return <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>{t`Adds ${styleTitles}`}</Text>;
}

function BenefitGroup({ heading, items, maxColumnCount, width, Sample }) {
    const translateText = useTranslateText();
    const { fontScale } = useWindowDimensions();
    const columnCount = fontScale > LARGE_FONT_SCALE ? maxColumnCount - 1 : maxColumnCount;
    const itemWidth = Math.floor((width - SPACING.md * (columnCount - 1)) / columnCount);

    return (
        <View style={styles.group}>
            <Text variant="titleLarge" role="heading">
                {translateText(heading)}
            </Text>
            <View style={styles.grid}>
                {items.map(({ id, title, proStyles }, index) => (
                    <View key={id} accessible style={{ width: itemWidth }}>
                        <Sample id={id} index={index} width={itemWidth} />
                        <Text variant="labelLarge" style={styles.title}>
                            {translateText(title)}
                        </Text>
                        {proStyles && <StyleList toolStyles={proStyles} />}
                    </View>
                ))}
            </View>
        </View>
    );
}

function listBenefitGroups() {
    const [toolCount, envelopeCount, paletteCount, paperCount, styleCount] = [
        PRO_TOOLS,
        PRO_ENVELOPES,
        PRO_PALETTES,
        PRO_STATIONERY,
        PRO_STYLES,
    ].map(items => items.length);
    return [
        { heading: msg`${toolCount} more tools`, items: PRO_TOOLS, maxColumnCount: 3, Sample: ToolSample },
        {
            heading: msg`${envelopeCount} envelopes, ${paletteCount} palettes`,
            items: PRO_ENVELOPES,
            maxColumnCount: 2,
            Sample: EnvelopeSample,
        },
        { heading: msg`${paperCount} writing papers`, items: PRO_STATIONERY, maxColumnCount: 3, Sample: StationerySample },
        { heading: msg`${styleCount} more styles`, items: TOOLS_WITH_PRO_STYLES, maxColumnCount: 3, Sample: StyleSample },
    ];
}

/** Everything that is marked `isPro` in the tool registry and the letter themes. */
export default function ProBenefits({ width }) {
    return listBenefitGroups().map(group => <BenefitGroup key={group.heading.id} width={width} {...group} />);
}

const styles = StyleSheet.create({
    group: { gap: SPACING.md },
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
    picture: { aspectRatio: 1, borderRadius: RADII.md },
    title: { marginTop: SPACING.sm },
});
