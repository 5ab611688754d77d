import { msg } from '@lingui/core/macro';

import { deleteCreations } from '~/store/actions/creations';
import { softDeleteCreations } from '~/store/actions/recentlyDeleted';

const DEFAULT_CHOICE = {
    isReplaceDefault: false,
    keepTitle: msg`Keep both`,
    replaceTitle: msg`Replace old version`,
    keepHint: msg`The old version stays in your Album.`,
    replaceHint: msg`The old version moves to Recently Deleted.`,
    failureMessage: msg`The new version is in your Album, but the old one couldn’t be deleted.`,
    replaceSource: sourceCreation => softDeleteCreations([sourceCreation.id]),
};

// The old version of a redacted photo still shows what this edit covers, so it skips Recently Deleted.
const REDACTION_CHOICE = {
    keepHint: msg`The old version stays in your Album, without your new covers.`,
    replaceHint: msg`The old version is deleted for good. A copy in Photos stays there.`,
    replaceSource: sourceCreation => deleteCreations([sourceCreation.id]),
};

/** Returns the texts, the default and the `replaceSource(sourceCreation)` thunk of Edit again's choice in `editor`. */
export function getReplaceChoice({ tool, sourceCreation, listExportRequests }) {
    const items = listExportRequests().map(request => request.item);
    const hasSourceOutput = items.some(item => item.photos.some(photo => photo.isSourceOutput));

    return {
        ...DEFAULT_CHOICE,
        ...(tool.shouldDiscardSources && { ...REDACTION_CHOICE, isReplaceDefault: hasSourceOutput }),
        ...tool.getReplaceChoice?.({ items, sourceCreation }),
    };
}

/** Removes or invalidates the creation that the edit in `editor` replaces. */
export function replaceSourceCreation(editor) {
    return getReplaceChoice(editor).replaceSource(editor.sourceCreation);
}
