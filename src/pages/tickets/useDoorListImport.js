import { msg } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import { useServices } from '~/global/ServicesContext';
import { showToast } from '~/global/toast';
import { ROUTES } from '~/navigation/routes';
import { MAX_DOOR_LIST_BYTES } from '~/storage/doorListFile';
import { importDoorList } from '~/store/actions/doorLists';

const MESSAGES_BY_CODE = {
    'not-a-door-list': msg`That file isn’t a Deckle door list. Nothing was changed.`,
    'file-damaged': msg`That door list is damaged. Ask for it again. Nothing was changed.`,
    'file-too-large': msg`That file is too large for a door list. Nothing was changed.`,
    'unsupported-version': msg`That door list needs a newer version of Deckle. Nothing was changed.`,
};

/** Returns `[openDoorList, isOpening]`. The action lets the user pick a door list, merges it and shows its event. */
export function useDoorListImport(onImported) {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const { documentPicker } = useServices();

    async function openDoorList() {
        const file = await documentPicker.pickDocument({ maxSizeBytes: MAX_DOOR_LIST_BYTES });
        if (file) {
            const eventId = await dispatch(importDoorList(file.bytes));
            onImported?.();
            navigation.navigate(ROUTES.ticketEvent, { eventId });
            showToast(msg`Door list opened, with its check-ins`);
        }
    }

    return useAsyncAction('importDoorList', openDoorList, MESSAGES_BY_CODE);
}
