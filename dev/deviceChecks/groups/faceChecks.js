import { getRectCenter } from '~/graphics/geometry';
import { decodeImage } from '~/graphics/images';
import { runWithResource } from '~/graphics/resourceScope';
import { findHeads } from '~/media/faces/findHeads';

import { assertClose, assertEqual } from '../assertions';
import PHOTO_FILES from '../fixtures/photos.json';

// The fixture is one person from dev/screenshots/drawnPeople.mjs.
const EXPECTED_HEAD_CENTER = [0.7, 0.38];

async function checkFaceModel({ faceModel, crypto }) {
    const decodePortrait = () => decodeImage(crypto.decodeBase64(PHOTO_FILES.portraitJpeg));
    const heads = await runWithResource(decodePortrait, image => findHeads(faceModel, image));

    assertEqual('head count', heads.length, 1);
    assertClose('head centre', Object.values(getRectCenter(heads[0])), EXPECTED_HEAD_CENTER, 0.05);
}

export const FACE_CHECKS = [{ title: 'The face model finds a face', run: checkFaceModel }];
