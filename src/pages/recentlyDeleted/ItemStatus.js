import { plural, t } from '@lingui/core/macro';
import { Text, useTheme } from 'react-native-paper';

const WARNING_DAY_COUNT = 3;

/** Returns an item's kind and its time in Recently Deleted, as in "Draft · 12 days left". */
export function formatItemStatus(kindLabel, remainingDayCount) {
    return [kindLabel, t({ message: plural(remainingDayCount, { one: '# day left', other: '# days left' }) })].join(' · ');
}

export default function ItemStatus({ kindLabel, remainingDayCount }) {
    const { colors } = useTheme();
    const color = remainingDayCount <= WARNING_DAY_COUNT ? colors.warning : colors.onSurfaceVariant;

    return (
        <Text variant="bodySmall" style={{ color }}>
            {formatItemStatus(kindLabel, remainingDayCount)}
        </Text>
    );
}
