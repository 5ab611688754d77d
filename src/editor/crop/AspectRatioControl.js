import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import ChoiceControl from '~/editor/controls/ChoiceControl';
import { getCrop } from '~/graphics/photoTransform';

import { reframeCrop } from './cropGeometry';
import { useCrop } from './useCrop';

const RATIO_TOLERANCE = 1e-6;
const FREE_OPTION = { id: 'free', title: msg({ message: 'Free', context: 'aspect ratio' }) };
const ORIGINAL_OPTION = { id: 'original', title: msg({ message: 'Original', context: 'aspect ratio' }), aspectRatio: null };
const FIXED_OPTIONS = ['1:1', '4:5', '3:2', '16:9', '9:16', '2:3', '4:3', '3:4', '5:4'].map(id => {
    const [width, height] = id.split(':').map(Number);
    return { id, title: id, aspectRatio: width / height };
});
const OPTIONS = [FREE_OPTION, ORIGINAL_OPTION, ...FIXED_OPTIONS];

function findOption(crop) {
    if (!crop?.isRatioLocked) {
        return FREE_OPTION;
    }
    return (
        FIXED_OPTIONS.find(({ aspectRatio }) => Math.abs(aspectRatio - crop.aspectRatio) < RATIO_TOLERANCE) ??
        ORIGINAL_OPTION
    );
}

function applyOption(photo, frame, optionId) {
    if (optionId === FREE_OPTION.id) {
        return { ...getCrop(photo), isRatioLocked: false };
    }
    const { aspectRatio } = OPTIONS.find(({ id }) => id === optionId);
    return reframeCrop(photo, frame, { aspectRatio, isRatioLocked: true });
}

/** Gives the crop box an aspect ratio that its handles then keep, or frees it. */
export default function AspectRatioControl() {
    const { t } = useLingui();
    const { selectPhoto, updateCrop } = useCrop();

    return (
        <ChoiceControl
            label={t`Shape`}
            options={OPTIONS}
            selectValue={state => findOption(selectPhoto(state)?.crop).id}
            onChange={optionId => updateCrop(applyOption, optionId)}
        />
    );
}
