import { msg } from '@lingui/core/macro';

import { createPhotoRequest } from '~/tools/shared/photoRequest';

import { drawFlowingLightFan } from './drawFlowingLightFan';
import FanDragOverlay from './FanDragOverlay';
import { getFanOutputSize, getFanPhotoFrame, SPREAD_RANGE } from './fanLayout';
import { getFanFrameDelaysMs, POSTER_PROGRESS } from './fanTimeline';
import FlowingLightFanControls from './FlowingLightFanControls';

// Photos are requested for the spread at which their frames are largest, so that a drag never decodes them again.
function getPhotoRequests({ photos, outputFormat }) {
    const params = { spread: photos.length === 1 ? SPREAD_RANGE.max : SPREAD_RANGE.min };
    return photos.map((_, photoIndex) =>
        createPhotoRequest(photos, getFanPhotoFrame({ photos, params, outputFormat }, photoIndex)),
    );
}

export const flowingLightFanTool = {
    id: 'flowingLightFan',
    title: msg`Flowing-Light Fan`,
    groupId: 'colorAndTime',
    isPro: true,
    photoCount: { min: 1, max: 7 },
    outputFormats: ['gif', 'jpeg'],
    formatTitles: { gif: msg`Animation`, jpeg: msg`Still` },
    posterProgress: POSTER_PROGRESS,
    persistedParamNames: ['spread', 'speed'],
    createDefaultParams: () => ({ spread: 0.85, speed: 1 }),
    getOutputSize: getFanOutputSize,
    getFrameDelaysMs: getFanFrameDelaysMs,
    getPhotoRequests,
    getPhotoFrame: context => getFanPhotoFrame(context, context.selectedPhotoIndex),
    drawArtwork: drawFlowingLightFan,
    Controls: FlowingLightFanControls,
    Overlay: FanDragOverlay,
};
