import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { logError } from '~/global/logger';
import { useServices } from '~/global/ServicesContext';
import { discardUnfinishedWork, loadCreationDocument, loadUnfinishedWork } from '~/store/actions/unfinishedWork';

async function loadWork({ dispatch, services, tool, workId, sourceCreation }) {
    const rememberedParams = await tool.loadInitialParams?.({ services });
    const unfinishedWork = await dispatch(loadUnfinishedWork(workId, sourceCreation));
    const { photos = [], params } =
        unfinishedWork ?? (sourceCreation ? await dispatch(loadCreationDocument(sourceCreation)) : {});
    const work = { id: workId, photos, params, rememberedParams, sourceCreation, isRestored: unfinishedWork !== null };
    return { work, unfinishedWork };
}

/**
 * Loads the `work` that the editor opens with: an unfinished edit, `sourceCreation` for Edit again, or nothing yet.
 * `unfinishedWork` is set until the user resumes or discards it.
 */
export function useEditorWork(tool, sourceCreation) {
    const dispatch = useDispatch();
    const services = useServices();
    const workId = sourceCreation?.id ?? tool.id;
    const [loadCount, setLoadCount] = useState(0);
    const [{ work, unfinishedWork, error }, setResult] = useState({});

    useEffect(() => {
        loadWork({ dispatch, services, tool, workId, sourceCreation }).then(setResult, loadError => {
            logError('loadWork', loadError);
            setResult({ error: loadError });
        });
    }, [dispatch, services, tool, workId, sourceCreation, loadCount]);

    function reloadWork() {
        setResult({});
        setLoadCount(loadCount + 1);
    }

    async function discardWork() {
        await dispatch(discardUnfinishedWork(workId, work.photos));
        reloadWork();
    }

    return {
        work,
        unfinishedWork,
        error,
        reloadWork,
        discardWork,
        resumeWork: () => setResult({ work }),
        addPhotos: photos => setResult({ work: { ...work, photos: [...photos, ...work.photos] } }),
    };
}
