import { StyleSheet } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useDispatch } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import Envelope from '~/components/letters/Envelope';
import { DATE_FORMATS, formatDisplayTime } from '~/global/dates';
import { SPACING } from '~/global/theme';
import { addLetterToCalendar } from '~/store/actions/reader';

import Countdown from './Countdown';
import EnvelopeCaption from './EnvelopeCaption';
import EnvelopeLayout from './EnvelopeLayout';

const MESSAGES_BY_CODE = { 'no-viewer': msg`No calendar app on this phone can add the event.` };

/**
 * The envelope of a letter before `schedule.opensAt`. `remainingMs` is null while the server does not respond. Without a
 * `link`, Add to Calendar is disabled.
 */
export default function ScheduledLetter({ schedule, remainingMs, link }) {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const { opensAt } = schedule;
    const openingTime = formatDisplayTime(opensAt, DATE_FORMATS.longWithWeekday);
    const [addToCalendar] = useAsyncAction(
        'addLetterToCalendar',
        () => dispatch(addLetterToCalendar({ title: t`Open your letter`, opensAt, link })),
        MESSAGES_BY_CODE,
    );

    return (
        <EnvelopeLayout renderEnvelope={width => <Envelope themeIds={schedule} width={width} />}>
            <EnvelopeCaption>{t`It opens on\n${openingTime}`}</EnvelopeCaption>
            {remainingMs === null ? (
                <EnvelopeCaption>{t`Deckle can’t be reached. Trying again…`}</EnvelopeCaption>
            ) : (
                <Countdown remainingMs={remainingMs} />
            )}
            <AppButton
                icon="calendar-plus"
                label={t`Add to Calendar`}
                isDisabled={!link}
                onPress={addToCalendar}
                style={styles.button}
            />
        </EnvelopeLayout>
    );
}

const styles = StyleSheet.create({
    button: { alignSelf: 'center', marginTop: SPACING.sm },
});
