import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Icon, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'react-redux';

import ToastAnchor from '~/components/overlays/ToastAnchor';
import { useServices } from '~/global/ServicesContext';
import { ICON_SIZES } from '~/global/theme';
import { selectLetters } from '~/store/reducers/letters';

import LetterTab from './LetterTab';
import { LETTER_TABS } from './letterTabs';

const ICON_AREA_HEIGHT = 42;
const Tab = createBottomTabNavigator();

function createTabOptions(title, icon) {
    return {
        title,
        tabBarAccessibilityLabel: title,
        tabBarIcon: ({ focused, color }) => (
            <Icon source={focused ? icon : `${icon}-outline`} size={ICON_SIZES.lg} color={color} />
        ),
    };
}

/** The Private, Drafts and Sent tabs. They open on the one that holds the most recent letter. */
function CollectionTabs() {
    const { t } = useLingui();
    const { colors, fonts } = useTheme();
    const { haptics } = useServices();
    const insets = useSafeAreaInsets();
    const { fontScale } = useWindowDimensions();
    const store = useStore();
    const [initialStatus] = useState(() => selectLetters(store.getState())[0]?.status ?? 'draft');

    const screenOptions = {
        headerShown: false,
        tabBarAllowFontScaling: true,
        tabBarBackground: () => <ToastAnchor style={[StyleSheet.absoluteFill, { backgroundColor: colors.surface }]} />,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarLabelStyle: fonts.labelMedium,
        tabBarStyle: { height: ICON_AREA_HEIGHT + fonts.labelMedium.lineHeight * fontScale + insets.bottom },
    };

    return (
        <Tab.Navigator
            initialRouteName={initialStatus}
            backBehavior="none"
            screenOptions={screenOptions}
            screenListeners={{ tabPress: () => haptics.playSelection() }}
        >
            {Object.entries(LETTER_TABS).map(([status, tab]) => (
                <Tab.Screen
                    key={status}
                    name={status}
                    component={LetterTab}
                    options={createTabOptions(t(tab.title), tab.icon)}
                />
            ))}
        </Tab.Navigator>
    );
}

// A search keystroke renders the parent again.
export default memo(CollectionTabs);
