import { useDispatch } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import { useAnnouncement } from '~/components/hooks/useAnnouncement';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import Notice from '~/components/status/Notice';
import { formatCount } from '~/global/formatCount';
import { shareLetterBackup } from '~/store/actions/letterBackup';

/** Confirms a backup. The share sheet does not report whether the file was saved, so it can be opened again. */
export default function FinishedBackup({ backup: { fileName, letterCount }, onDismiss }) {
    const dispatch = useDispatch();
    const [shareAgain] = useAsyncAction('shareBackup', () => dispatch(shareLetterBackup(fileName)));
    const message = `Backup created with ${formatCount(letterCount, 'letter')}. Make sure ${fileName} is saved somewhere other than this phone.`;
    useAnnouncement(message);

    return (
        <>
            <Notice icon="check-circle-outline" message={message} />
            <AppButton mode="tonal" icon="tray-arrow-up" label="Save another copy" onPress={shareAgain} />
            <AppButton mode="text" label="Make a new backup" onPress={onDismiss} />
        </>
    );
}
