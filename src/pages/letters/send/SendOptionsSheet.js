import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useController, useFormState } from 'react-hook-form';
import { Divider } from 'react-native-paper';

import AppButton from '~/components/controls/AppButton';
import OptionSwitch from '~/components/controls/OptionSwitch';
import DateField from '~/components/forms/DateField';
import FormTextField from '~/components/forms/FormTextField';
import TimeField from '~/components/forms/TimeField';
import BottomSheet from '~/components/overlays/BottomSheet';
import { formatDisplayDate } from '~/global/dates';
import { SPACING } from '~/global/theme';

const DEFAULT_OPENING_HOUR = 9;
const MIN_FIELD_WIDTH = 120;

function OpeningTimeFields({ opensAt, errorMessage, onChange }) {
    const { t } = useLingui();
    const isoDate = formatDisplayDate(opensAt, 'yyyy-MM-dd');
    const isoTime = formatDisplayDate(opensAt, 'HH:mm');
    const changeOpeningTime = (date, time) => onChange(parseISO(`${date}T${time}`).toISOString());

    return (
        <View style={styles.fieldRow}>
            <DateField
                label={t`Date`}
                isoDate={isoDate}
                errorMessage={errorMessage}
                onChange={date => changeOpeningTime(date, isoTime)}
                style={styles.dateField}
            />
            <TimeField
                label={t`Time`}
                isoTime={isoTime}
                onChange={time => changeOpeningTime(isoDate, time)}
                style={styles.field}
            />
        </View>
    );
}

function OpeningOption({ control }) {
    const { t } = useLingui();
    const { field, fieldState } = useController({ control, name: 'opensAt' });
    const getDefaultTime = () => setHours(startOfTomorrow(), DEFAULT_OPENING_HOUR).toISOString();

    return (
        <>
            <OptionSwitch
                icon="calendar-clock-outline"
                label={t`Open on a date`}
                description={t`Until then they see a sealed envelope and a countdown.`}
                isOn={field.value !== null}
                onChange={isOn => field.onChange(isOn ? getDefaultTime() : null)}
            />
            {field.value !== null && (
                <OpeningTimeFields
                    opensAt={field.value}
                    errorMessage={fieldState.error?.message}
                    onChange={field.onChange}
                />
            )}
        </>
    );
}

// The password is not masked, because it is not stored and a typing error would make the letter unreadable.
function PasswordFields({ control }) {
    const { t } = useLingui();
    const { errors } = useFormState({ control, name: 'password' });

    return (
        <>
            <FormTextField
                control={control}
                name="password"
                label={t`Password`}
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                autoFocus={Boolean(errors.password)}
            />
            <FormTextField control={control} name="passwordHint" label={t`Hint`} placeholder={t`Optional`} />
        </>
    );
}

function PasswordOption({ control }) {
    const { t } = useLingui();
    const { field } = useController({ control, name: 'hasPassword' });

    return (
        <>
            <OptionSwitch
                icon="key-outline"
                label={t`Ask for a password`}
                description={t`Tell them yourself, as Deckle doesn’t save it. Your own copy needs none.`}
                isOn={field.value}
                onChange={field.onChange}
            />
            {field.value && <PasswordFields control={control} />}
        </>
    );
}

function KeepOption({ control }) {
    const { t } = useLingui();
    const { field } = useController({ control, name: 'canKeep' });

    return (
        <OptionSwitch
            icon="bookmark-outline"
            label={t`Let them keep a copy`}
            description={t`A kept copy stays with them, even if you revoke the link.`}
            isOn={field.value}
            onChange={field.onChange}
        />
    );
}

/** The optional choices of a send: names, an opening date, a password, and whether the recipient can keep a copy. */
export default function SendOptionsSheet({ control, onDone, onDismiss }) {
    const { t } = useLingui();
    const nameProps = {
        control,
        autoCapitalize: 'words',
        autoCorrect: false,
        placeholder: t`Optional`,
        style: styles.field,
    };

    return (
        <BottomSheet title={t`Send options`} onDismiss={onDismiss}>
            <View style={styles.fieldRow}>
                <FormTextField name="to" label={t({ message: 'To', context: 'letter' })} {...nameProps} />
                <FormTextField name="from" label={t({ message: 'From', context: 'letter' })} {...nameProps} />
            </View>
            <OpeningOption control={control} />
            <Divider />
            <PasswordOption control={control} />
            <Divider />
            <KeepOption control={control} />
            <AppButton label={t`Done`} onPress={onDone} />
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    fieldRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginBottom: SPACING.xs },
    field: { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH },
    dateField: { flexGrow: 2 },
});
