import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Text, useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { SPACING } from '~/global/theme';
import { selectHasPro } from '~/store/reducers/account';

import ProBenefits from './ProBenefits';
import PurchasePanel from './PurchasePanel';
import StylePreview from './StylePreview';
import SupportCollage from './SupportCollage';

const UNOWNED_TEXT = {
    heading: msg`Pay once, keep it all`,
    body: msg`Deckle has no adverts and no subscription. One purchase supports it and unlocks PRO on every phone you sign in to.`,
};
const OWNED_TEXT = {
    heading: msg`PRO is yours`,
    body: msg`Thank you for supporting Deckle. Everything below is unlocked on every phone you sign in to.`,
};

/** The PRO purchase screen. `route.params.preview`, `{ uri, title }`, is the user's artwork in a locked style. */
export default function Support({ route }) {
    const { t } = useLingui();
    const preview = route.params?.preview;
    const { colors } = useTheme();
    const { width } = useWindowDimensions();
    const hasPro = useSelector(selectHasPro);
    const { heading, body } = hasPro ? OWNED_TEXT : UNOWNED_TEXT;

    return (
        <View style={styles.screen}>
            <ScrollView>
                {preview ? <StylePreview {...preview} /> : <SupportCollage width={width} />}
                <View style={styles.content}>
                    <View style={styles.introduction}>
                        <Text variant="headlineMedium" role="heading" style={styles.centered}>
                            {t(heading)}
                        </Text>
                        <Text variant="bodyLarge" style={[styles.centered, { color: colors.onSurfaceVariant }]}>
                            {t(body)}
                        </Text>
                    </View>
                    <ProBenefits width={width - 2 * SPACING.lg} />
                </View>
            </ScrollView>
            <PurchasePanel hasPro={hasPro} />
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    content: { gap: SPACING.xxl, padding: SPACING.lg },
    introduction: { gap: SPACING.sm },
    centered: { textAlign: 'center' },
});
