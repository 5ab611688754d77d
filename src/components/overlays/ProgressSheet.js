import TaskProgress from '~/components/status/TaskProgress';

import BottomSheet from './BottomSheet';

/** Covers the screen while a task runs. A sheet that starts the task shows TaskProgress itself, so that it stays in place. */
export default function ProgressSheet({ title, label, fraction, onCancel }) {
    return (
        <BottomSheet isBusy title={title} onDismiss={onCancel}>
            <TaskProgress label={label} fraction={fraction} onCancel={onCancel} />
        </BottomSheet>
    );
}
