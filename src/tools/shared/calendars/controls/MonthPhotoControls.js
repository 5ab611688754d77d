import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { shallowEqual } from 'react-redux';

import ControlButton from '~/editor/controls/ControlButton';
import ControlRow from '~/editor/controls/ControlRow';
import SwitchControl from '~/editor/controls/SwitchControl';
import TextControl from '~/editor/controls/TextControl';
import { useEditor, useEditorState } from '~/editor/session/editorContext';
import { getAppLocale, translateText } from '~/global/locale';

import { CAPTION_FIELD } from '../calendarChecks';
import { listPageSlotIndices, selectShownPage } from '../calendarPage';
import { formatMonthName } from '../calendarText';
import CaptionedPhotoStrip from '../CaptionedPhotoStrip';
import { assignSlotPhotos, COVER_SLOT_INDEX, listSlotPhotos, MONTH_INDICES } from '../monthPhotos';
import CoverTitleControl from './CoverTitleControl';

function createStripItem(slotIndex, photo) {
    if (slotIndex === COVER_SLOT_INDEX) {
        const caption = translateText(msg({ message: 'Cover', context: 'first page' }));
        return { photo, caption, label: caption };
    }
    const month = formatMonthName(getAppLocale(), slotIndex);
    const label = photo ? month : translateText(msg`${month}, no photo`);
    return { photo, caption: formatMonthName(getAppLocale(), slotIndex, 'LLL'), label, hasWarning: !photo };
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
    const { t } = useLingui();
    const { session } = useEditor();

    function changeCaption(caption) {
        const state = session.getState();
        const { photoIndex } = selectShownPage(state);
        session.updateDocument({
            photos: state.photos.map((photo, index) => (index === photoIndex ? { ...photo, caption } : photo)),
        });
    }

    return (
        <TextControl field={CAPTION_FIELD} placeholder={t`Optional`} selectValue={selectCaption} onChange={changeCaption} />
    );
}

/** The pages with their photos, the actions that move or replace those, and the text of the page on screen. */
export default function MonthPhotoControls() {
    const { t } = useLingui();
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
                label={t`Pages`}
                items={slotIndices.map(index => createStripItem(index, slotPhotos[index]))}
                selectedIndex={pageIndex}
                onSelect={index => session.updateView({ pageIndex: index })}
            />
            <ControlRow>
                <ControlButton icon="arrow-left" label={t`Earlier`} {...getSwapProps(pageIndex - 1)} />
                <ControlButton icon="arrow-right" label={t`Later`} {...getSwapProps(pageIndex + 1)} />
                <ControlButton
                    icon="image-refresh-outline"
                    label={slotPhotos[slotIndex] ? t`Replace` : t`Choose`}
                    onPress={replacePhoto}
                />
                <ControlButton icon="image-multiple-outline" label={t`Replace all`} onPress={replaceAllPhotos} />
            </ControlRow>
            {slotIndex === COVER_SLOT_INDEX ? <CoverTitleControl /> : slotPhotos[slotIndex] && <CaptionControl />}
            {isOrderAffectedByDates && (
                <SwitchControl name="shouldMatchCaptureMonths" label={t`Put photos in the month they were taken`} />
            )}
        </>
    );
}
