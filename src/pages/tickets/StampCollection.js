import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import AppList from '~/components/layout/AppList';
import StatusMessage from '~/components/status/StatusMessage';
import { SPACING } from '~/global/theme';
import { describeStamp, getStampName } from '~/pages/shared/recordDescriptions';
import { stampCollection } from '~/store/reducers/collections';

import LinkedRecordLoader from './LinkedRecordLoader';
import NewCreationButton from './NewCreationButton';
import RecordSheet from './RecordSheet';
import StampMount from './StampMount';

const COLUMN_COUNT = 2;

function AlbumPage({ stamps }) {
    const { t } = useLingui();
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const [openStampId, setOpenStampId] = useState(null);
    const openStamp = stamps.find(stamp => stamp.id === openStampId);
    const stampCount = stamps.length;
    const ruleStyle = { backgroundColor: colors.surface, borderColor: colors.outline };

    const heading = (
        <Text variant="titleLarge" role="heading" style={styles.heading}>
            {t`${plural(stampCount, { one: '# stamp', other: '# stamps' })}`}
        </Text>
    );

    return (
        <View style={[styles.outerRule, ruleStyle, { marginBottom: insets.bottom + SPACING.md }]}>
            <View style={[styles.innerRule, ruleStyle]}>
                <AppList
                    data={stamps}
                    numColumns={COLUMN_COUNT}
                    renderItem={({ item }) => <StampMount stamp={item} onPress={() => setOpenStampId(item.id)} />}
                    ListHeaderComponent={heading}
                    contentContainerStyle={styles.content}
                />
            </View>
            {openStamp && (
                <RecordSheet
                    collection={stampCollection}
                    record={openStamp}
                    name={getStampName(openStamp)}
                    onDismiss={() => setOpenStampId(null)}
                >
                    <Text variant="bodyMedium" style={styles.description}>
                        {describeStamp(openStamp)}
                    </Text>
                </RecordSheet>
            )}
        </View>
    );
}

export default function StampCollection() {
    const { t } = useLingui();
    const stamps = useSelector(stampCollection.selectAll);

    return (
        <LinkedRecordLoader collection={stampCollection}>
            {stamps.length > 0 ? (
                <AlbumPage stamps={stamps} />
            ) : (
                <StatusMessage
                    icon="postage-stamp"
                    title={t`No stamps yet`}
                    body={t`The stamps you make are mounted here, ready to go on a postcard.`}
                >
                    <NewCreationButton toolId="stampStudio" label={t`Make a stamp`} />
                </StatusMessage>
            )}
        </LinkedRecordLoader>
    );
}

const styles = StyleSheet.create({
    outerRule: { flex: 1, margin: SPACING.md, padding: SPACING.xs, borderWidth: 2 },
    innerRule: { flex: 1, borderWidth: StyleSheet.hairlineWidth },
    content: { padding: SPACING.sm },
    heading: { padding: SPACING.sm, textAlign: 'center' },
    description: { textAlign: 'center' },
});
