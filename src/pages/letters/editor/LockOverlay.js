import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import LockedMessage from '~/components/lock/LockedMessage';
import CoverableView from '~/components/overlays/CoverableView';

/** Covers `children` while `isLocked`. They stay mounted, because the web view's last edit can arrive after the lock. */
export default function LockOverlay({ isLocked, children }) {
    const { colors } = useTheme();

    return (
        <View style={styles.content}>
            <CoverableView isCovered={isLocked} style={[styles.content, isLocked && styles.hidden]}>
                {children}
            </CoverableView>
            {isLocked && (
                <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
                    <LockedMessage />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1 },
    hidden: { opacity: 0, pointerEvents: 'none' },
});
