import { decodeImage, readImagePixels } from '~/graphics/images';
import { runInResourceScope } from '~/graphics/resourceScope';
import { exportLivePhoto } from '~/media/livePhoto/exportLivePhoto';

import { assertClose, assertEqual } from '../assertions';
import VIDEO_FILES from '../fixtures/videos.json';
import { runWithFile, runWithVideo } from '../temporaryFiles';

// Each clip is 6 s of H.264 or HEVC at 10 fps with a 90° rotation. Upright, the bottom half is white, and the grey
// level of the top half rises by GRAY_STEP with each frame, from 0 at every whole second.
const GRAY_STEP = 25;
const UPRIGHT_SIZE = [240, 320];
const SELECTION = { segment: { startTime: 2, endTime: 4 }, stillTime: 2.3 };

function createClipCheck(base64, checkVideo) {
    return services => {
        const bytes = services.crypto.decodeBase64(base64);
        const checkFile = uri =>
            runWithVideo(services, { uri, sizeBytes: bytes.length }, video => checkVideo(services, video));
        return runWithFile(services, bytes, checkFile, 'mp4');
    };
}

function assertFrame(jpegBytes, frameIndexInSecond) {
    const { data, width, height } = runInResourceScope(() => readImagePixels(decodeImage(jpegBytes)));
    assertEqual('size', [width, height], UPRIGHT_SIZE);
    assertClose('top and bottom grey', [data[0], data.at(-2)], [frameIndexInSecond * GRAY_STEP, 255], GRAY_STEP / 2);
}

async function checkKeyFrame(services, video) {
    const { output } = await exportLivePhoto(services, { video, ...SELECTION });
    assertFrame(output.bytes, 3);
}

async function checkTrimmedMovie(services, video) {
    const { movie } = await exportLivePhoto(services, { video, ...SELECTION });
    assertFrame(await runWithFile(services, movie.bytes, uri => services.video.extractFrame(uri, 1.7), movie.extension), 7);
}

export const VIDEO_CHECKS = [
    { title: 'The key frame is exact and upright', run: createClipCheck(VIDEO_FILES.regularSyncFrames, checkKeyFrame) },
    {
        title: 'The system decodes the trimmed movie',
        run: createClipCheck(VIDEO_FILES.regularSyncFrames, checkTrimmedMovie),
    },
    { title: 'The system decodes trimmed HEVC', run: createClipCheck(VIDEO_FILES.hevc, checkTrimmedMovie) },
];
