import { StyleSheet } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Constants from 'expo-constants';
import { Text, useTheme } from 'react-native-paper';

import ScrollScreen from '~/components/layout/ScrollScreen';
import { useServices } from '~/global/ServicesContext';
import { SPACING } from '~/global/theme';
import { ROUTES } from '~/navigation/routes';

import AccountSettings from './AccountSettings';
import AppearanceSettings from './AppearanceSettings';
import LanguageSettings from './LanguageSettings';
import PrivateLockRow from './PrivateLockRow';
import SettingsRow from './SettingsRow';
import SettingsSection from './SettingsSection';
import StorageUsageRow from './StorageUsageRow';

const ABOUT_ROWS = [
    { routeName: ROUTES.privacyPolicy, icon: 'shield-lock-outline', title: msg`Privacy policy` },
    { routeName: ROUTES.notices, icon: 'scale-balance', title: msg`Open-source notices` },
    { routeName: ROUTES.logViewer, icon: 'text-box-search-outline', title: msg`App log` },
];

export default function Settings({ navigation }) {
    const { t } = useLingui();
    const { colors } = useTheme();
    const { developerScreens } = useServices();

    return (
        <ScrollScreen contentStyle={styles.content}>
            <AccountSettings />
            <AppearanceSettings />
            <LanguageSettings />
            <SettingsSection title={t`On this phone`}>
                <PrivateLockRow />
                <SettingsRow
                    icon="archive-lock-outline"
                    title={t`Letter backup`}
                    description={t`Save or restore your letters`}
                    onPress={() => navigation.navigate(ROUTES.letterBackup)}
                />
                <SettingsRow
                    icon="delete-clock-outline"
                    title={t`Recently Deleted`}
                    description={t`Restore items, or free their space`}
                    onPress={() => navigation.navigate(ROUTES.recentlyDeleted)}
                />
                <StorageUsageRow />
            </SettingsSection>
            <SettingsSection title={t`About`}>
                {ABOUT_ROWS.map(({ routeName, icon, title }) => (
                    <SettingsRow
                        key={routeName}
                        icon={icon}
                        title={t(title)}
                        onPress={() => navigation.navigate(routeName)}
                    />
                ))}
            </SettingsSection>
            {developerScreens.length > 0 && (
                <SettingsSection title={t`Developer`}>
                    {developerScreens.map(({ name, options }) => (
                        <SettingsRow
                            key={name}
                            icon="flask-outline"
                            title={options.title}
                            onPress={() => navigation.navigate(name)}
                        />
                    ))}
                </SettingsSection>
            )}
            <Text variant="bodySmall" style={[styles.version, { color: colors.onSurfaceVariant }]}>
                Deckle {Constants.expoConfig?.version}
            </Text>
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    content: { gap: SPACING.xl },
    version: { textAlign: 'center' },
});
