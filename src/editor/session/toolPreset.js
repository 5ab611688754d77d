import { diffParams, omitParams, pickParams } from '~/editor/document/params';
import { logError } from '~/global/logger';
import { readRecord, writeRecords } from '~/storage/records';
import { TOOL_PRESET_RECORD } from '~/storage/toolPresetRecord';
import { selectIsItemLocked } from '~/store/reducers/account';

// A preset holds nothing that the user wrote, so an unreadable one is ignored, and the next export overwrites it.
async function readPresetParams(keyValueStore, tool) {
    const preset = await readRecord(keyValueStore, TOOL_PRESET_RECORD, tool.id).catch(error =>
        logError('readPreset', error),
    );
    return pickParams(preset?.params ?? {}, tool.persistedParamNames);
}

/** Resolves with the persisted parameters of `tool`, without a style that is locked or no longer exists. */
export function loadToolPreset(tool) {
    return async (dispatch, getState, { keyValueStore }) => {
        const params = await readPresetParams(keyValueStore, tool);
        const toolStyle = tool.styles?.find(({ id }) => id === params.styleId);
        return toolStyle && !selectIsItemLocked(getState(), toolStyle) ? params : omitParams(params, ['styleId']);
    };
}

/** Persists those of the tool's `persistedParamNames` that the user has set. Edit again persists only its own changes. */
export function saveToolPreset({ tool, session, sourceCreation }) {
    return async (dispatch, getState, { keyValueStore }) => {
        if (!tool.persistedParamNames) {
            return;
        }
        const explicitParams = pickParams(session.getState().document.params, tool.persistedParamNames);
        const params = sourceCreation
            ? { ...(await readPresetParams(keyValueStore, tool)), ...diffParams(explicitParams, sourceCreation.params) }
            : explicitParams;
        await writeRecords(keyValueStore, [{ recordType: TOOL_PRESET_RECORD, record: { id: tool.id, params } }]);
    };
}
