import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useDispatch } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import { useAnnouncement } from '~/components/hooks/useAnnouncement';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import Notice from '~/components/status/Notice';
import { shareLetterBackup } from '~/store/actions/letterBackup';

/** Confirms a backup. The share sheet does not report whether the file was saved, so it can be opened again. */
export default function FinishedBackup({ backup: { fileName, letterCount }, onDismiss }) {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const [shareAgain] = useAsyncAction('shareBackup', () => dispatch(shareLetterBackup(fileName)));
    const message = t({
        message: plural(letterCount, {
            one: `Backup created with # letter. Make sure ${fileName} is saved somewhere other than this phone.`,
            other: `Backup created with # letters. Make sure ${fileName} is saved somewhere other than this phone.`,
        }),
    });
    useAnnouncement(message);

    return (
        <>
            <Notice icon="check-circle-outline" message={message} />
            <AppButton mode="tonal" icon="tray-arrow-up" label={t`Save another copy`} onPress={shareAgain} />
            <AppButton mode="text" label={t`Make a new backup`} onPress={onDismiss} />
        </>
    );
}
