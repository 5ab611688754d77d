import { shallowEqual, useSelector } from 'react-redux';

import { selectLinkStatus } from '~/store/reducers/letterListing';

/** Returns the current result of selectLinkStatus for `letter`. */
export function useLinkStatus(letter) {
    return useSelector(state => selectLinkStatus(state, letter), shallowEqual);
}
