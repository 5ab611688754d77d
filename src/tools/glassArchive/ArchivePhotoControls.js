import { useState } from 'react';

import ControlButton from '~/editor/controls/ControlButton';
import ControlRow from '~/editor/controls/ControlRow';
import { formatDisplayDate, formatIsoDate } from '~/global/dates';
import { useServices } from '~/global/ServicesContext';
import CaptionedPhotoStrip from '~/tools/shared/calendars/CaptionedPhotoStrip';

import { listArchiveMonths } from './archiveMonths';
import { useArchivePhotos } from './useArchivePhotos';

function createStripItem(photo, position) {
    const { capturedOn } = photo;
    return {
        photo,
        caption: capturedOn ? formatDisplayDate(capturedOn, 'd MMM') : 'No date',
        label: `Photo ${position + 1}, ${capturedOn ? formatDisplayDate(capturedOn) : 'no date'}`,
        hasWarning: !capturedOn,
    };
}

function DateButton({ icon, label, isoDate, onChange }) {
    const { DatePickerDialog } = useServices().datePicker;
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    function confirmDate(pickedIsoDate) {
        setIsPickerOpen(false);
        onChange(pickedIsoDate);
    }

    return (
        <>
            <ControlButton icon={icon} label={label} onPress={() => setIsPickerOpen(true)} />
            {isPickerOpen && (
                <DatePickerDialog
                    isoDate={isoDate ?? formatIsoDate(new Date())}
                    onConfirm={confirmDate}
                    onDismiss={() => setIsPickerOpen(false)}
                />
            )}
        </>
    );
}

/** Every photo of the archive in date order, with the actions that date, add and remove photos or choose a cover. */
export default function ArchivePhotoControls() {
    const { photos, sortedIndices, selectedIndex, isFull, ...actions } = useArchivePhotos();
    const selectedPhoto = photos[selectedIndex];
    const undatedPhotos = photos.filter(photo => !photo.capturedOn);
    const isCover = listArchiveMonths(photos).some(month => month.coverIndex === selectedIndex);

    return (
        <>
            <CaptionedPhotoStrip
                label="Photos"
                items={sortedIndices.map((photoIndex, position) => createStripItem(photos[photoIndex], position))}
                selectedIndex={sortedIndices.indexOf(selectedIndex)}
                onSelect={position => actions.selectPhoto(sortedIndices[position])}
            />
            <ControlRow>
                <DateButton
                    icon="calendar-edit"
                    label="Set date"
                    isoDate={selectedPhoto.capturedOn}
                    onChange={isoDate => actions.setCaptureDate([selectedPhoto], isoDate)}
                />
                {!selectedPhoto.capturedOn && undatedPhotos.length > 1 ? (
                    <DateButton
                        icon="calendar-multiple"
                        label={`Date all ${undatedPhotos.length}`}
                        onChange={isoDate => actions.setCaptureDate(undatedPhotos, isoDate)}
                    />
                ) : (
                    <ControlButton
                        icon={isCover ? 'star' : 'star-outline'}
                        label="Cover"
                        isDisabled={isCover}
                        onPress={actions.setCover}
                    />
                )}
                <ControlButton icon="image-plus-outline" label="Add" isDisabled={isFull} onPress={actions.addPhotos} />
                <ControlButton
                    icon="trash-can-outline"
                    label="Remove"
                    isDisabled={photos.length === 1}
                    onPress={actions.removePhoto}
                />
            </ControlRow>
        </>
    );
}
