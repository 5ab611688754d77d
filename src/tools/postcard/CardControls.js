import ChoiceControl from '~/editor/controls/ChoiceControl';

import { CARD_SIZES } from './postcardLayout';

const ORIENTATIONS = [
    { id: 'landscape', title: 'Landscape' },
    { id: 'portrait', title: 'Portrait' },
];
const SIDES = [
    { id: true, title: 'Both sides' },
    { id: false, title: 'Front only' },
];

/** Chooses the card's orientation, its size and the sides to export. */
export default function CardControls() {
    return (
        <>
            <ChoiceControl name="orientation" label="Shape" options={ORIENTATIONS} />
            <ChoiceControl name="sizeId" label="Size" options={CARD_SIZES} />
            <ChoiceControl name="isBackShown" label="Sides" options={SIDES} />
        </>
    );
}
