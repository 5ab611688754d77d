import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import AppButton from '~/components/controls/AppButton';
import ScrollScreen from '~/components/layout/ScrollScreen';
import { MIN_TARGET_SIZE, SPACING } from '~/global/theme';

import { CHECK_GROUPS } from './checkGroups';
import CheckRow from './CheckRow';
import { useCheckRunner } from './useCheckRunner';

const AUTOMATIC_CHECKS = CHECK_GROUPS.filter(group => !group.isInteractive).flatMap(group => group.checks);

function summarizeResults(results) {
    const countResults = status => results.filter(result => result?.status === status).length;
    return results.length === 0
        ? 'Tests the native modules on this phone. Tap a check to run it alone.'
        : `${countResults('passed')} passed, ${countResults('failed')} failed`;
}

/** The developer screen that tests what only a phone can show. */
export default function DeviceChecks() {
    const { resultsByTitle, dialog, runChecks, isRunning } = useCheckRunner();

    return (
        <ScrollScreen>
            <Text variant="bodyLarge">{summarizeResults(Object.values(resultsByTitle))}</Text>
            <AppButton label="Run automatic checks" isBusy={isRunning} onPress={() => runChecks(AUTOMATIC_CHECKS)} />
            {CHECK_GROUPS.map(({ title, checks, isInteractive }) => (
                <View key={title}>
                    <View style={styles.groupHeader}>
                        <Text variant="titleLarge" role="heading" style={styles.groupTitle}>
                            {title}
                        </Text>
                        {!isInteractive && (
                            <AppButton
                                mode="text"
                                label="Run"
                                aria-label={`Run ${title}`}
                                isDisabled={isRunning}
                                onPress={() => runChecks(checks)}
                            />
                        )}
                    </View>
                    {checks.map(check => (
                        <CheckRow
                            key={check.title}
                            title={check.title}
                            {...resultsByTitle[check.title]}
                            shouldShowDuration={!isInteractive}
                            onPress={() => runChecks([check])}
                        />
                    ))}
                </View>
            ))}
            {dialog}
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    groupHeader: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TARGET_SIZE, marginBottom: SPACING.xs },
    groupTitle: { flex: 1 },
});
