import { exportLivePhoto } from '~/media/livePhoto/exportLivePhoto';

import { saveCreation } from './creations';

/** Exports a live photo, stores it in the Album and resolves with its creation. `request` is that of exportLivePhoto. */
export function saveLivePhoto(request) {
    return async (dispatch, getState, services) => {
        const { output, movie } = await exportLivePhoto(services, request);
        return dispatch(
            saveCreation({
                id: services.crypto.createUuid(),
                toolId: 'livePhoto',
                params: { ...request.segment, stillTime: request.stillTime },
                output,
                extraFiles: { video: movie },
            }),
        );
    };
}
