import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import LetterPages from '~/components/letters/LetterPages';
import { selectLetterById } from '~/store/reducers/letters';

import SealedLetter from './SealedLetter';

/** Shows the user's own letter `route.params.letterId` as its recipient will get it. It makes no request. */
export default function LetterPreview({ route }) {
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const letter = useSelector(state => selectLetterById(state, route.params.letterId));
    const [isOpen, setIsOpen] = useState(false);

    return (
        <View style={[styles.screen, { backgroundColor: colors.canvas, paddingBottom: insets.bottom }]}>
            {letter && !isOpen && <SealedLetter letter={letter} onOpenStart={() => {}} onOpenEnd={() => setIsOpen(true)} />}
            {letter && isOpen && <LetterPages letter={letter} />}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
