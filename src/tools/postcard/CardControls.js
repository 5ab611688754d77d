import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import ChoiceControl from '~/editor/controls/ChoiceControl';

import { CARD_SIZES } from './postcardLayout';

const ORIENTATIONS = [
    { id: 'landscape', title: msg`Landscape` },
    { id: 'portrait', title: msg`Portrait` },
];
const SIDES = [
    { id: true, title: msg`Both sides` },
    { id: false, title: msg`Front only` },
];

/** Chooses the card's orientation, its size and the sides to export. */
export default function CardControls() {
    const { t } = useLingui();
    return (
        <>
            <ChoiceControl name="orientation" label={t`Shape`} options={ORIENTATIONS} />
            <ChoiceControl name="sizeId" label={t`Size`} options={CARD_SIZES} />
            <ChoiceControl name="isBackShown" label={t`Sides`} options={SIDES} />
        </>
    );
}
