import { ROUTES } from '~/navigation/routes';

import ToolEditor from './ToolEditor';

export const EDITOR_SCREENS = [
    // The swipe that goes back would take over a drag that starts near the canvas's edge.
    { name: ROUTES.toolEditor, component: ToolEditor, options: { title: '', gestureEnabled: false } },
];
