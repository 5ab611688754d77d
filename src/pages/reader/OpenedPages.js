import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import LetterPages from '~/components/letters/LetterPages';

/** The pages of `letter`, which rise into place as if from their envelope. */
export default function OpenedPages({ letter }) {
    return (
        <Animated.View entering={FadeInDown} style={styles.pages}>
            <LetterPages letter={letter} />
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    pages: { flex: 1 },
});
