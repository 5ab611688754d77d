import { useState } from 'react';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import ControlButton from '~/editor/controls/ControlButton';
import ControlRow from '~/editor/controls/ControlRow';
import { DATE_FORMATS, formatDisplayDate, formatIsoDate } from '~/global/dates';
import { translateText } from '~/global/locale';
import { useServices } from '~/global/ServicesContext';
import CaptionedPhotoStrip from '~/tools/shared/calendars/CaptionedPhotoStrip';

import { listArchiveMonths } from './archiveMonths';
import { useArchivePhotos } from './useArchivePhotos';

function createStripItem(photo, position) {
    const { capturedOn } = photo;
    const photoNumber = position + 1;
    const date = capturedOn && formatDisplayDate(capturedOn);
    return {
        photo,
        caption: capturedOn ? formatDisplayDate(capturedOn, DATE_FORMATS.dayMonth) : translateText(msg`No date`),
        label: translateText(date ? msg`Photo ${photoNumber}, ${date}` : msg`Photo ${photoNumber}, no date`),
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
    const { t } = useLingui();
    const { photos, sortedIndices, selectedIndex, isFull, ...actions } = useArchivePhotos();
    const selectedPhoto = photos[selectedIndex];
    const undatedPhotos = photos.filter(photo => !photo.capturedOn);
    const undatedCount = undatedPhotos.length;
    const isCover = listArchiveMonths(photos).some(month => month.coverIndex === selectedIndex);

    return (
        <>
            <CaptionedPhotoStrip
                label={t`Photos`}
                items={sortedIndices.map((photoIndex, position) => createStripItem(photos[photoIndex], position))}
                selectedIndex={sortedIndices.indexOf(selectedIndex)}
                onSelect={position => actions.selectPhoto(sortedIndices[position])}
            />
            <ControlRow>
                <DateButton
                    icon="calendar-edit"
                    label={t`Set date`}
                    isoDate={selectedPhoto.capturedOn}
                    onChange={isoDate => actions.setCaptureDate([selectedPhoto], isoDate)}
                />
                {!selectedPhoto.capturedOn && undatedCount > 1 ? (
                    <DateButton
                        icon="calendar-multiple"
                        label={t`Date all ${undatedCount}`}
                        onChange={isoDate => actions.setCaptureDate(undatedPhotos, isoDate)}
                    />
                ) : (
                    <ControlButton
                        icon={isCover ? 'star' : 'star-outline'}
                        label={t({ message: 'Cover', context: 'first page' })}
                        isDisabled={isCover}
                        onPress={actions.setCover}
                    />
                )}
                <ControlButton icon="image-plus-outline" label={t`Add`} isDisabled={isFull} onPress={actions.addPhotos} />
                <ControlButton
                    icon="trash-can-outline"
                    label={t`Remove`}
                    isDisabled={photos.length === 1}
                    onPress={actions.removePhoto}
                />
            </ControlRow>
        </>
    );
}
