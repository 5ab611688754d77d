import { useTheme } from 'react-native-paper';

import KeyboardScreen from '~/components/layout/KeyboardScreen';

/** The root of a screen that shows an envelope or its letter. */
export default function ReaderScreen({ children }) {
    const { colors } = useTheme();

    return <KeyboardScreen style={{ backgroundColor: colors.canvas }}>{children}</KeyboardScreen>;
}
