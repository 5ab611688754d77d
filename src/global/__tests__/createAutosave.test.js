import { emitAppState } from '../../../test/emitAppState';
import { createAutosave } from '../createAutosave';

let save;
let autosave;

beforeEach(() => {
    jest.useFakeTimers();
    save = jest.fn(async () => {});
    autosave = createAutosave({ save, onResult() {} });
});

afterEach(() => jest.useRealTimers());

test('continuous edits are saved every 500 ms', async () => {
    for (let editIndex = 0; editIndex < 10; editIndex++) {
        autosave.scheduleSave();
        await jest.advanceTimersByTimeAsync(100);
    }

    expect(save).toHaveBeenCalledTimes(2);
});

test('leaving the foreground saves immediately', () => {
    autosave.startSaving();
    autosave.scheduleSave();

    emitAppState('background');

    expect(save).toHaveBeenCalledTimes(1);
});

test('changes stay unsaved after a failure', async () => {
    save.mockRejectedValueOnce(new Error('write failed'));
    autosave.scheduleSave();

    expect(await autosave.flushChanges()).toBe(false);
    expect(autosave.hasUnsavedChanges()).toBe(true);
});

test('an edit during a save stays unsaved', async () => {
    save.mockImplementationOnce(async () => autosave.scheduleSave());
    autosave.scheduleSave();

    await autosave.flushChanges();

    expect(autosave.hasUnsavedChanges()).toBe(true);
});

test('discarded changes are not saved', async () => {
    autosave.scheduleSave();

    await autosave.discardChanges();
    await jest.runAllTimersAsync();

    expect(save).not.toHaveBeenCalled();
});
