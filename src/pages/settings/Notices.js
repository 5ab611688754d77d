import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { FlashList } from '@shopify/flash-list';
import { Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppButton from '~/components/controls/AppButton';
import Touchable from '~/components/controls/Touchable';
import AppDialog from '~/components/overlays/AppDialog';
import { SPACING } from '~/global/theme';

// Generated from package-lock.json by `npm run build:notices`.
import LICENSES from './generated/licenses.json';

const NOTICES = LICENSES.flatMap(({ packages, ...license }) =>
    packages.map(npmPackage => ({ ...npmPackage, ...license })),
).sort((first, second) => (first.name < second.name ? -1 : 1));

function NoticeRow({ notice, onPress }) {
    const { colors } = useTheme();

    return (
        <Touchable
            aria-label={`${notice.name}, ${notice.licenseId}`}
            onPress={onPress}
            style={[styles.row, { borderColor: colors.outlineVariant }]}
        >
            <Text variant="bodyLarge">{notice.name}</Text>
            <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
                {notice.licenseId}
            </Text>
        </Touchable>
    );
}

function Introduction() {
    const { t } = useLingui();
    return (
        <Text
            variant="bodyLarge"
            style={styles.introduction}
        >{t`Deckle’s source code is open, under the MIT licence. It is built on the work below, whose source is published on npm. Tap a name to read its licence.`}</Text>
    );
}

export default function Notices() {
    const { t } = useLingui();
    const insets = useSafeAreaInsets();
    const [openNotice, setOpenNotice] = useState(null);
    const closeNotice = () => setOpenNotice(null);

    return (
        <View style={styles.screen}>
            <FlashList
                data={NOTICES}
                keyExtractor={notice => notice.name}
                ListHeaderComponent={Introduction}
                renderItem={({ item }) => <NoticeRow notice={item} onPress={() => setOpenNotice(item)} />}
                contentContainerStyle={{ paddingBottom: insets.bottom }}
            />
            {openNotice && (
                <AppDialog
                    title={openNotice.name}
                    actions={<AppButton mode="tonal" label={t`Close`} onPress={closeNotice} />}
                    onDismiss={closeNotice}
                >
                    <Text selectable variant="bodyMedium">
                        {`${openNotice.copyright}\n\n${openNotice.terms}`.trim()}
                    </Text>
                </AppDialog>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    introduction: { padding: SPACING.lg },
    row: { marginHorizontal: SPACING.lg, paddingVertical: SPACING.sm, borderTopWidth: StyleSheet.hairlineWidth },
});
