import { useCallback } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import { logError } from '~/global/logger';
import { useServices } from '~/global/ServicesContext';
import { subscribeToForeground } from '~/global/subscribeToForeground';
import { refreshSentLetters } from '~/store/actions/letterListing';
import { selectUser } from '~/store/reducers/account';

/** Refreshes the sent letters when the screen gains focus, and then on each return to the foreground or reconnection. */
export function useLinkRefresh() {
    const dispatch = useDispatch();
    const { connectivity } = useServices();
    const userId = useSelector(selectUser)?.uid;

    useFocusEffect(
        useCallback(() => {
            if (!userId) {
                return undefined;
            }
            const refreshLetters = () =>
                dispatch(refreshSentLetters()).catch(error => logError('refreshSentLetters', error));
            const unsubscribeFunctions = [
                subscribeToForeground(refreshLetters),
                connectivity.subscribeToConnectivity(isOnline => isOnline && refreshLetters()),
            ];
            refreshLetters();
            return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
        }, [connectivity, dispatch, userId]),
    );
}
