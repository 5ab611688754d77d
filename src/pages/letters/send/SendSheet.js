import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useController, useWatch } from 'react-hook-form';
import { Text, useTheme } from 'react-native-paper';

import AppButton from '~/components/controls/AppButton';
import SegmentedControl from '~/components/controls/SegmentedControl';
import Envelope from '~/components/letters/Envelope';
import { formatOpeningTime } from '~/components/letters/formatOpeningTime';
import { THEME_TITLES } from '~/components/letters/themeTitles';
import BottomSheet from '~/components/overlays/BottomSheet';
import Notice from '~/components/status/Notice';
import { translateText } from '~/global/locale';
import { SPACING } from '~/global/theme';
import { pickSendOptions } from '~/letters/sendOptions';

import NavigationRow from '../NavigationRow';

const ENVELOPE_WIDTH_PER_SCREEN_HEIGHT = 0.27;
// Each id is the link's lifetime in days.
const EXPIRY_OPTIONS = [
    { id: null, title: msg`Never` },
    { id: 1, title: msg`1 day` },
    { id: 7, title: msg`7 days` },
    { id: 30, title: msg`30 days` },
];

function formatOptionsSummary({ to, from, opensAt, hasPassword, canKeep }) {
    const labels = [
        to && msg`To ${to}`,
        from && msg`From ${from}`,
        opensAt && formatOpeningTime(opensAt),
        hasPassword && msg`Password`,
        canKeep ? msg`They can keep a copy` : msg`They can’t keep a copy`,
    ];
    return labels.filter(Boolean).map(translateText).join(' · ');
}

/** Asks when the link expires, leads to the other options and the preview, and confirms the send of `sendFlow`. */
export default function SendSheet({ themeIds, sendFlow }) {
    const { t } = useLingui();
    const { control, lockedTheme, isSending } = sendFlow;
    const { colors } = useTheme();
    const { height } = useWindowDimensions();
    const options = pickSendOptions(useWatch({ control }));
    const themeTitle = lockedTheme && t(THEME_TITLES[lockedTheme.id]);
    const { field: expiryField } = useController({ control, name: 'expiryDays' });

    const actions = (
        <View style={styles.actions}>
            <AppButton mode="tonal" label={t`Preview`} isDisabled={isSending} onPress={sendFlow.openPreview} />
            <AppButton
                icon="send"
                label={isSending ? t({ message: 'Sending…', context: 'letter' }) : t`Seal and send`}
                isBusy={isSending}
                onPress={sendFlow.confirmSend}
                style={styles.sendButton}
            />
        </View>
    );

    return (
        <BottomSheet title={t`Ready to send`} footer={actions} onDismiss={sendFlow.cancelSend}>
            <Envelope
                themeIds={themeIds}
                names={options}
                width={height * ENVELOPE_WIDTH_PER_SCREEN_HEIGHT}
                style={styles.envelope}
            />
            <Text
                variant="bodyMedium"
                style={{ color: colors.onSurfaceVariant }}
            >{t`It is encrypted on this phone, and only its link opens it. You can revoke it later, but not change it.`}</Text>
            <NavigationRow
                icon="card-account-mail-outline"
                title={t`Names, date and password`}
                description={formatOptionsSummary(options)}
                isDisabled={isSending}
                onPress={sendFlow.openOptions}
            />
            <View style={styles.expiry}>
                <Text variant="titleSmall">
                    {options.opensAt ? t`The link expires, counted from its opening date` : t`The link expires`}
                </Text>
                <SegmentedControl
                    label={t`The link expires`}
                    options={EXPIRY_OPTIONS}
                    selectedId={expiryField.value}
                    onSelect={dayCount => !isSending && expiryField.onChange(dayCount)}
                />
            </View>
            {lockedTheme && (
                <Notice
                    icon="lock-outline"
                    message={t`${themeTitle} needs PRO. Unlock it next, or choose other stationery.`}
                />
            )}
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    envelope: { alignSelf: 'center', marginTop: SPACING.sm, marginBottom: SPACING.md },
    expiry: { gap: SPACING.sm },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    sendButton: { flexGrow: 1 },
});
