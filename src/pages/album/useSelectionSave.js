import { useState } from 'react';

import { useAbortableTask } from '~/components/hooks/useAbortableTask';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import { useServices } from '~/global/ServicesContext';
import { createLibraryWriter } from '~/pages/shared/createLibraryWriter';

/** Returns `{ saveCreations, cancelSave, progress }`. `progress` is `{ index, count }` while creations are saved to Photos. */
export function useSelectionSave() {
    const services = useServices();
    const { createSignal, abortTask } = useAbortableTask();
    const [progress, setProgress] = useState(null);

    const [saveCreations] = useAsyncAction('saveCreations', async creations => {
        const signal = createSignal();
        const libraryWriter = createLibraryWriter(services);
        for (let index = 0; index < creations.length && !signal.aborted; index++) {
            setProgress({ index, count: creations.length });
            await libraryWriter.addCreation(creations[index]);
        }
        setProgress(null);
        libraryWriter.reportOutcome();
    });

    return { saveCreations, cancelSave: abortTask, progress };
}
