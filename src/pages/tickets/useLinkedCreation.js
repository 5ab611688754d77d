import { useSelector } from 'react-redux';

import { creationCollection } from '~/store/reducers/collections';

/** Returns the creation of a ticket stub or a stamp, or undefined when its record cannot be read. */
export function useLinkedCreation({ creationId }) {
    return useSelector(state => creationCollection.selectById(state, creationId));
}
