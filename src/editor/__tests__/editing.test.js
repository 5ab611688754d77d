import { findTextError } from '~/editor/controls/textLimits';
import { MAX_UNDO_STEP_COUNT } from '~/editor/session/sessionReducer';

import { createTestSession } from '../../../test/editor/createTestSession';

const TOOL = { outputFormats: ['jpeg'], createDefaultParams: () => ({ size: 1 }) };

describe('history', () => {
    test('redo repeats an undone change', () => {
        const session = createTestSession(TOOL);
        session.updateParams({ size: 2 });
        session.undo();

        session.redo();

        expect(session.getState().params.size).toBe(2);
    });

    test('a new change clears the redo steps', () => {
        const session = createTestSession(TOOL);
        session.updateParams({ size: 2 });
        session.undo();

        session.updateParams({ size: 3 });

        expect(session.getState().redoStack).toEqual([]);
    });

    test('setting the current value adds no step', () => {
        const session = createTestSession(TOOL);

        session.updateParams({ size: 1 });

        expect(session.getState().undoStack).toEqual([]);
    });

    test('the runs of one step are undone together', () => {
        const session = createTestSession(TOOL);
        const step = session.createStep();
        [2, 3, 4].forEach(size => step.run(() => session.updateParams({ size })));

        session.undo();

        expect(session.getState().params.size).toBe(1);
    });

    test('a change between two runs of a step is a separate step', () => {
        const session = createTestSession(TOOL);
        const step = session.createStep();
        step.run(() => session.updateParams({ size: 2 }));
        session.updateParams({ size: 3 });
        step.run(() => session.updateParams({ size: 4 }));

        session.undo();

        expect(session.getState().params.size).toBe(3);
    });

    test('cancelling a step that changed nothing keeps the previous change', () => {
        const session = createTestSession(TOOL);
        session.updateParams({ size: 2 });

        session.createStep().cancel();

        expect(session.getState().params.size).toBe(2);
    });

    test('the history keeps only its newest steps', () => {
        const session = createTestSession(TOOL);

        for (let size = 2; size <= MAX_UNDO_STEP_COUNT + 10; size++) {
            session.updateParams({ size });
        }

        expect(session.getState().undoStack[0].document.params.size).toBe(10);
    });

    test('reset restores the default parameters', () => {
        const session = createTestSession(TOOL, { params: { size: 2 } });

        session.resetDocument();

        expect(session.getState().params.size).toBe(1);
    });

    test('reset keeps the photos and removes their crops', () => {
        const session = createTestSession(TOOL, { photos: [{ fileName: 'a.jpg', crop: { zoom: 2 } }] });

        session.resetDocument();

        expect(session.getState().photos).toEqual([{ fileName: 'a.jpg' }]);
    });

    test('a reset can be undone', () => {
        const session = createTestSession(TOOL);
        session.updateParams({ size: 2 });
        session.resetDocument();

        session.undo();

        expect(session.getState().params.size).toBe(2);
    });

    test('removing a view override leaves the other one active', () => {
        const session = createTestSession(TOOL);
        const removeFirstOverride = session.overrideView('animationProgress', 0);
        session.overrideView('animationProgress', 0.5);

        removeFirstOverride();

        expect(session.getState().view.animationProgress).toBe(0.5);
    });
});

describe('text limits', () => {
    const textFields = { caption: { label: 'Caption', maxLength: 60, isRequired: true } };

    test.each([
        ['59 letters and a family emoji', `${'a'.repeat(59)}👨‍👩‍👧‍👦`, null],
        ['62 letters', 'a'.repeat(62), 'Caption: 2 characters too many.'],
        ['only spaces', '  ', 'Caption can’t be empty.'],
    ])('%s', (description, caption, expectedError) => {
        expect(findTextError(textFields, { caption })).toBe(expectedError);
    });
});
