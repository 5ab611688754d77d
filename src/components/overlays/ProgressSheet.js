import TaskProgress from '~/components/status/TaskProgress';

import BottomSheet from './BottomSheet';

/** Covers the screen while a task runs. Dismissing it cancels the task. */
export default function ProgressSheet({ title, label, fraction, onCancel }) {
    return (
        <BottomSheet title={title} onDismiss={onCancel}>
            <TaskProgress label={label} fraction={fraction} onCancel={onCancel} />
        </BottomSheet>
    );
}
