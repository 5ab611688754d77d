import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import Envelope from '~/components/letters/Envelope';
import { formatDisplayDate } from '~/global/dates';
import { SPACING } from '~/global/theme';
import { addLetterToCalendar } from '~/store/actions/reader';

import Countdown from './Countdown';
import EnvelopeCaption from './EnvelopeCaption';
import EnvelopeLayout from './EnvelopeLayout';

const OPENING_TIME_PATTERN = "EEEE, d MMMM yyyy 'at' HH:mm";
const MESSAGES_BY_CODE = { 'no-viewer': 'No calendar app on this phone can add the event.' };

/**
 * The envelope of a letter before `schedule.opensAt`. `remainingMs` is null while the server does not answer. Without a
 * `link`, Add to Calendar is disabled.
 */
export default function ScheduledLetter({ schedule, remainingMs, link }) {
    const dispatch = useDispatch();
    const { opensAt } = schedule;
    const [addToCalendar] = useAsyncAction(
        'addLetterToCalendar',
        () => dispatch(addLetterToCalendar({ title: 'Open your letter', opensAt, link })),
        MESSAGES_BY_CODE,
    );

    return (
        <EnvelopeLayout renderEnvelope={width => <Envelope themeIds={schedule} width={width} />}>
            <EnvelopeCaption>{`It opens on\n${formatDisplayDate(opensAt, OPENING_TIME_PATTERN)}`}</EnvelopeCaption>
            {remainingMs === null ? (
                <EnvelopeCaption>Deckle can’t be reached. Trying again…</EnvelopeCaption>
            ) : (
                <Countdown remainingMs={remainingMs} />
            )}
            <AppButton
                icon="calendar-plus"
                label="Add to Calendar"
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
