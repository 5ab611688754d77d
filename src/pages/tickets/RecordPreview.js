import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { useTheme } from 'react-native-paper';

import { RADII, SPACING } from '~/global/theme';
import CreationThumbnail from '~/pages/shared/CreationThumbnail';

import { useLinkedCreation } from './useLinkedCreation';

const MAX_WINDOW_HEIGHT_RATIO = 0.36;

/** The whole picture of a ticket stub or a stamp, small enough to leave room for a sheet's buttons. */
export default function RecordPreview({ record, name }) {
    const { t } = useLingui();
    const creation = useLinkedCreation(record);
    const { colors } = useTheme();
    const windowSize = useWindowDimensions();

    if (!creation) {
        return null;
    }
    const height = Math.min(
        windowSize.height * MAX_WINDOW_HEIGHT_RATIO,
        (windowSize.width * creation.height) / creation.width,
    );
    return (
        <View
            accessible
            role="img"
            aria-label={t`Picture of ${name}`}
            style={[styles.backdrop, { height, backgroundColor: colors.canvas }]}
        >
            <CreationThumbnail creation={creation} style={styles.picture} />
        </View>
    );
}

const styles = StyleSheet.create({
    backdrop: { padding: SPACING.md, borderRadius: RADII.md },
    picture: { flex: 1 },
});
