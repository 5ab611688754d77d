import { useCallback, useEffect } from 'react';
import { useLingui } from '@lingui/react/macro';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import { logError } from '~/global/logger';
import { loadCollection } from '~/store/actions/collections';

import LoadingIndicator from './LoadingIndicator';
import StatusMessage from './StatusMessage';

/** Loads `collections`, a stable array, and renders `children` once all are in the store. A failed load shows Retry. */
export default function CollectionLoader({ collections, failureTitle, children }) {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const loadStatuses = useSelector(
        state => collections.map(collection => collection.selectLoadStatus(state)),
        shallowEqual,
    );
    const loadCollections = useCallback(
        () =>
            collections.forEach(collection =>
                dispatch(loadCollection(collection)).catch(error => logError('loadCollection', error)),
            ),
        [dispatch, collections],
    );

    useEffect(loadCollections, [loadCollections]);

    if (loadStatuses.includes('pending')) {
        return <LoadingIndicator />;
    }
    if (loadStatuses.includes('failed')) {
        return (
            <StatusMessage icon="alert-circle-outline" title={failureTitle} body={t`Nothing has been deleted.`}>
                <AppButton label={t`Retry`} onPress={loadCollections} />
            </StatusMessage>
        );
    }
    return children;
}
