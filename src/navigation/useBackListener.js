import { useEffect } from 'react';
import { useNavigation } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Calls `listener` with the removal event when the user goes back from this screen. */
export function useBackListener(listener) {
    const navigation = useNavigation();

    useEffect(
        () =>
            navigation.addListener(
                'beforeRemove',
                event => BACK_ACTION_TYPES.includes(event.data.action.type) && listener(event),
            ),
        [navigation, listener],
    );
}
