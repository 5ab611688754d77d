import { StyleSheet } from 'react-native';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { useFocusedSelector } from '~/components/hooks/useFocusedSelector';
import Notice from '~/components/status/Notice';
import { SPACING } from '~/global/theme';
import { ROUTES } from '~/navigation/routes';
import { deliveryRequestCollection } from '~/store/reducers/collections';
import { selectListingErrorCode, selectUnmatchedLinks } from '~/store/reducers/letterListing';

import { getFailureCause } from '../deliveryMessages';
import NavigationRow from '../NavigationRow';
import { useLinkRefresh } from '../useLinkRefresh';

/** Refreshes the Sent tab. It reports a failed refresh, unreadable requests, and links without a letter on this phone. */
export default function SentHeader({ hasLetters }) {
    const { t } = useLingui();
    const navigation = useNavigation();
    const errorCode = useSelector(selectListingErrorCode);
    const unreadableCount = useSelector(deliveryRequestCollection.selectUnreadableCount);
    const linkCount = useFocusedSelector(selectUnmatchedLinks).length;
    const cause = getFailureCause({ code: errorCode });
    useLinkRefresh();

    return (
        <>
            {unreadableCount > 0 && (
                <Notice
                    icon="alert-outline"
                    message={t`Some saved data can’t be read, so links you revoked or deleted offline may still work. While you are signed in and online, every link that works is listed here.`}
                    style={styles.item}
                />
            )}
            {errorCode !== null && hasLetters && (
                <Notice icon="cloud-off-outline" message={t`${cause} This list may be out of date.`} style={styles.item} />
            )}
            {linkCount > 0 && (
                <NavigationRow
                    icon="cellphone-link"
                    title={t({
                        message: plural(linkCount, { one: '# link from another phone', other: '# links from other phones' }),
                    })}
                    onPress={() => navigation.navigate(ROUTES.unmatchedLinks)}
                    style={styles.item}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    item: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
});
