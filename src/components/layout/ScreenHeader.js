import { useLayoutEffect } from 'react';
import { useNavigation } from '@react-navigation/native';

/** Sets the `title` of the screen's header, and shows `children` at its end. */
export default function ScreenHeader({ title, children = null }) {
    const navigation = useNavigation();

    useLayoutEffect(() => {
        navigation.setOptions({ title, headerRight: () => children });
    }, [navigation, title, children]);

    return null;
}
