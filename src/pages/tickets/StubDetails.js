import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { FONT_FAMILIES } from '~/global/fonts';
import { SPACING } from '~/global/theme';
import { describeStub } from '~/pages/shared/recordDescriptions';
import { formatTicketCode } from '~/tickets/code';

/** The date, venue, seat and code that are printed on a ticket. */
export default function StubDetails({ stub }) {
    return (
        <View style={styles.details}>
            <Text variant="bodyMedium" style={styles.description}>
                {describeStub(stub)}
            </Text>
            <Text variant="bodyLarge" selectable style={styles.code}>
                {formatTicketCode(stub.code)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    details: { alignItems: 'center', gap: SPACING.xs },
    description: { textAlign: 'center' },
    code: { fontFamily: FONT_FAMILIES.printedBold },
});
