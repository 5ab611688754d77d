import { msg } from '@lingui/core/macro';
import { useDispatch } from 'react-redux';

import { reportFailure } from '~/components/hooks/useAsyncAction';
import { useEditor } from '~/editor/session/editorContext';
import { useServices } from '~/global/ServicesContext';
import { showToast } from '~/global/toast';
import { deleteYearlyDate, saveYearlyDate } from '~/store/actions/yearlyDates';

import { createRecurrence } from './occurrences';
import { copyYearlyDate } from './storedDates';

/** Returns the actions on yearly dates. A save or a removal changes the stored record first, then the open calendar's copy. */
export function useYearlyDateActions() {
    const { session } = useEditor();
    const { crypto } = useServices();
    const dispatch = useDispatch();

    function findCopy(id) {
        return session.getState().params.yearlyDates.find(copy => copy.id === id);
    }

    function replaceCopy(id, copy) {
        const otherCopies = session.getState().params.yearlyDates.filter(other => other.id !== id);
        if (copy || findCopy(id)) {
            session.updateParams({ yearlyDates: copy ? [...otherCopies, copy] : otherCopies });
        }
    }

    function openDate(editedDate) {
        session.updateToolView({ editedDate });
    }

    async function saveDate({ id = crypto.createUuid(), ...fields }) {
        const record = copyYearlyDate({ id, ...fields });
        await dispatch(saveYearlyDate(record));
        replaceCopy(id, record);
    }

    async function removeDate(id) {
        const copy = findCopy(id);
        const record = await dispatch(deleteYearlyDate(id));
        replaceCopy(id, null);

        async function restoreDate() {
            replaceCopy(id, copy);
            if (record) {
                await dispatch(saveYearlyDate(record));
            }
        }
        showToast(msg`Date removed`, {
            label: msg`Undo`,
            shouldResume: true,
            onPress: () => restoreDate().catch(error => reportFailure('restoreYearlyDate', error)),
        });
    }

    return {
        openDate,
        openNewDate: isoDate => openDate({ title: '', ...createRecurrence(isoDate, 'solar') }),
        closeDate: () => openDate(null),
        setDateIncluded: (yearlyDate, isIncluded) => replaceCopy(yearlyDate.id, isIncluded ? yearlyDate : null),
        saveDate,
        removeDate,
    };
}
