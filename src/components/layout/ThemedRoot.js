import { useEffect, useMemo } from 'react';
import { Appearance, StyleSheet, useColorScheme, View } from 'react-native';
import { StatusBar } from 'expo-status-bar';
import { PaperProvider, ThemeProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';

import ToastHost from '~/components/overlays/ToastHost';
import { createTheme } from '~/global/theme';
import { selectSettings } from '~/store/reducers/settings';

/** Applies the user's appearance settings to `children`, toasts and the system's bars, keyboard and dialogs. */
export default function ThemedRoot({ children }) {
    const { colorScheme, accentId } = useSelector(selectSettings);
    const systemColorScheme = useColorScheme();
    const isDark = (colorScheme === 'system' ? systemColorScheme : colorScheme) === 'dark';
    const theme = useMemo(() => createTheme({ isDark, accentId }), [isDark, accentId]);

    useEffect(() => {
        Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme);
    }, [colorScheme]);

    return (
        <View style={[styles.root, { backgroundColor: theme.colors.background }]}>
            <StatusBar style={isDark ? 'light' : 'dark'} />
            {/* Outside PaperProvider, so that a toast is drawn above dialogs. */}
            <ThemeProvider theme={theme}>
                <ToastHost>
                    <PaperProvider theme={theme}>{children}</PaperProvider>
                </ToastHost>
            </ThemeProvider>
        </View>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1 },
});
