import { areValuesEqual } from '~/editor/document/params';
import { logError } from '~/global/logger';
import { readOrQuarantineRecord } from '~/storage/quarantine';
import { LAST_SIGNATURE_ID, SIGNATURE_RECORD } from '~/storage/signatureRecord';

function getSignatureFields({ signatureMode, strokes, signatureText, fontId }) {
    return { signatureMode, strokes, signatureText, fontId };
}

/** Resolves with the parameters of the last exported signature. A damaged record must not stop the editor from opening. */
export async function loadLastSignature({ services }) {
    const record = await readOrQuarantineRecord(services.keyValueStore, SIGNATURE_RECORD, LAST_SIGNATURE_ID).catch(error =>
        logError('loadLastSignature', error),
    );
    return record ? getSignatureFields(record) : {};
}

/** Returns the write that keeps an exported signature for the next edit, unless it is unchanged from an old creation. */
export function createSignatureRecords({ params, sourceCreation }) {
    const fields = getSignatureFields(params);
    if (sourceCreation && areValuesEqual(fields, getSignatureFields(sourceCreation.params))) {
        return [];
    }
    return [{ recordType: SIGNATURE_RECORD, record: { id: LAST_SIGNATURE_ID, ...fields } }];
}
