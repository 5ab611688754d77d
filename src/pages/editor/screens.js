import { SPACING } from '~/global/theme';
import { ROUTES } from '~/navigation/routes';

const EDITOR_OPTIONS = {
    title: '',
    // The swipe that goes back would take over a drag that starts near the canvas's edge.
    gestureEnabled: false,
    // A long title shrinks to leave space for the Export button.
    headerTitleAlign: 'left',
    headerTitleContainerStyle: { flexShrink: 1 },
    headerRightContainerStyle: { flexBasis: 'auto', flexShrink: 0, paddingRight: SPACING.sm },
};

export const EDITOR_SCREENS = [
    { name: ROUTES.toolEditor, getComponent: () => require('./ToolEditor').default, options: EDITOR_OPTIONS },
    { name: ROUTES.toolChooser, getComponent: () => require('./chooser/ToolChooser').default, options: { title: '' } },
];
