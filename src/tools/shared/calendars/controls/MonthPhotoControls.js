import { shallowEqual } from 'react-redux';

import ControlButton from '~/editor/controls/ControlButton';
import ControlRow from '~/editor/controls/ControlRow';
import SwitchControl from '~/editor/controls/SwitchControl';
import TextControl from '~/editor/controls/TextControl';
import { useEditor, useEditorState } from '~/editor/session/editorContext';

import { CAPTION_FIELD } from '../calendarChecks';
import { listPageSlotIndices, selectShownPage } from '../calendarPage';
import { formatMonthName } from '../calendarText';
import CaptionedPhotoStrip from '../CaptionedPhotoStrip';
import { assignSlotPhotos, COVER_SLOT_INDEX, listSlotPhotos, MONTH_INDICES } from '../monthPhotos';
import CoverTitleControl from './CoverTitleControl';

function createStripItem(slotIndex, photo) {
    if (slotIndex === COVER_SLOT_INDEX) {
        return { photo, caption: 'Cover', label: 'Cover' };
    }
    const label = photo ? formatMonthName(slotIndex) : `${formatMonthName(slotIndex)}, no photo`;
    return { photo, caption: formatMonthName(slotIndex, 'LLL'), label, hasWarning: !photo };
}

function selectCaption(state) {
    return selectShownPage(state).photo.caption ?? '';
}

function selectIsOrderAffectedByDates({ photos, params }) {
    const listPhotos = shouldMatchCaptureMonths =>
        listSlotPhotos({ photos, params: { ...params, shouldMatchCaptureMonths } });
    return !shallowEqual(listPhotos(true), listPhotos(false));
}

function CaptionControl() {
    const { session } = useEditor();

    function changeCaption(caption) {
        const state = session.getState();
        const { photoIndex } = selectShownPage(state);
        session.updateDocument({
            photos: state.photos.map((photo, index) => (index === photoIndex ? { ...photo, caption } : photo)),
        });
    }

    return <TextControl field={CAPTION_FIELD} placeholder="Optional" selectValue={selectCaption} onChange={changeCaption} />;
}

/** The pages with their photos, the actions that move or replace those, and the text of the page on screen. */
export default function MonthPhotoControls() {
    const { session, pickPhotos, selectPageIndex } = useEditor();
    const pageIndex = useEditorState(selectPageIndex);
    const slotIndices = useEditorState(({ params }) => listPageSlotIndices(params), shallowEqual);
    const slotPhotos = useEditorState(listSlotPhotos, shallowEqual);
    const isOrderAffectedByDates = useEditorState(selectIsOrderAffectedByDates);
    const slotIndex = slotIndices[pageIndex];

    function assignPhotos(photosBySlotIndex) {
        session.updateDocument({ photos: assignSlotPhotos(session.getState(), photosBySlotIndex) });
    }

    function getSwapProps(otherPageIndex) {
        const otherSlotIndex = slotIndices[otherPageIndex];
        return {
            isDisabled: otherSlotIndex === undefined || [slotIndex, otherSlotIndex].includes(COVER_SLOT_INDEX),
            onPress() {
                assignPhotos({ [slotIndex]: slotPhotos[otherSlotIndex], [otherSlotIndex]: slotPhotos[slotIndex] });
                session.updateView({ pageIndex: otherPageIndex });
            },
        };
    }

    async function replacePhoto() {
        const [pickedPhoto] = await pickPhotos({ maxCount: 1 });
        if (pickedPhoto) {
            assignPhotos({ [slotIndex]: pickedPhoto });
        }
    }

    async function replaceAllPhotos() {
        const pickedPhotos = await pickPhotos({ maxCount: MONTH_INDICES.length });
        if (pickedPhotos.length > 0) {
            session.updateDocument({ photos: pickedPhotos });
        }
    }

    return (
        <>
            <CaptionedPhotoStrip
                label="Pages"
                items={slotIndices.map(index => createStripItem(index, slotPhotos[index]))}
                selectedIndex={pageIndex}
                onSelect={index => session.updateView({ pageIndex: index })}
            />
            <ControlRow>
                <ControlButton icon="arrow-left" label="Earlier" {...getSwapProps(pageIndex - 1)} />
                <ControlButton icon="arrow-right" label="Later" {...getSwapProps(pageIndex + 1)} />
                <ControlButton
                    icon="image-refresh-outline"
                    label={slotPhotos[slotIndex] ? 'Replace' : 'Choose'}
                    onPress={replacePhoto}
                />
                <ControlButton icon="image-multiple-outline" label="Replace all" onPress={replaceAllPhotos} />
            </ControlRow>
            {slotIndex === COVER_SLOT_INDEX ? <CoverTitleControl /> : slotPhotos[slotIndex] && <CaptionControl />}
            {isOrderAffectedByDates && (
                <SwitchControl name="shouldMatchCaptureMonths" label="Put photos in the month they were taken" />
            )}
        </>
    );
}
