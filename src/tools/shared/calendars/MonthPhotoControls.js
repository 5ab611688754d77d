import ControlButton from '~/editor/controls/ControlButton';
import ControlRow from '~/editor/controls/ControlRow';
import { useEditor, useEditorState, useParam } from '~/editor/session/editorContext';

import { formatMonthName } from './calendarPage';
import CaptionedPhotoStrip from './CaptionedPhotoStrip';
import { assignMonthPhotos, getMonthPhoto, MONTH_INDICES } from './monthPhotos';

/** The twelve months with their photos, and the actions that move or replace them. */
export default function MonthPhotoControls() {
    const { session, pickPhotos } = useEditor();
    const photos = useEditorState(state => state.photos);
    const monthIndex = useParam('monthIndex');
    const items = MONTH_INDICES.map(index => ({
        photo: getMonthPhoto(photos, index),
        caption: formatMonthName(index, 'MMM'),
        label: formatMonthName(index),
    }));

    function swapPhotos(otherIndex) {
        const swappedPhotos = { [monthIndex]: items[otherIndex].photo, [otherIndex]: items[monthIndex].photo };
        session.updateDocument({ photos: assignMonthPhotos(photos, swappedPhotos), params: { monthIndex: otherIndex } });
    }

    async function replacePhoto() {
        const [pickedPhoto] = await pickPhotos({ maxCount: 1 });
        if (pickedPhoto) {
            session.updateDocument({ photos: assignMonthPhotos(photos, { [monthIndex]: pickedPhoto }) });
        }
    }

    async function replaceAllPhotos() {
        const pickedPhotos = await pickPhotos({ maxCount: items.length });
        if (pickedPhotos.length > 0) {
            session.updateDocument({ photos: pickedPhotos });
        }
    }

    return (
        <>
            <CaptionedPhotoStrip
                label="Months"
                items={items}
                selectedIndex={monthIndex}
                onSelect={index => session.updateParams({ monthIndex: index })}
            />
            <ControlRow>
                <ControlButton
                    icon="arrow-left"
                    label="Earlier"
                    isDisabled={monthIndex === 0}
                    onPress={() => swapPhotos(monthIndex - 1)}
                />
                <ControlButton
                    icon="arrow-right"
                    label="Later"
                    isDisabled={monthIndex === items.length - 1}
                    onPress={() => swapPhotos(monthIndex + 1)}
                />
                <ControlButton icon="image-refresh-outline" label="Replace" onPress={replacePhoto} />
                <ControlButton icon="image-multiple-outline" label="Replace all" onPress={replaceAllPhotos} />
            </ControlRow>
        </>
    );
}
