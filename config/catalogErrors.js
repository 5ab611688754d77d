const { compileMessageOrThrow } = require('@lingui/message-utils/compileMessage');

// A token is text, or `[name, type, cases]`. Each case of a plural or a select is a list of tokens.
function listPlaceholderNames(tokens) {
    return tokens.filter(Array.isArray).flatMap(([name, type, cases = {}]) => {
        const nestedNames = Object.values(cases).filter(Array.isArray).flatMap(listPlaceholderNames);
        // A language may not need the distinction that a select makes.
        return type === 'select' ? nestedNames : [name, ...nestedNames];
    });
}

function formatPlaceholders(message) {
    return [...new Set(listPlaceholderNames(compileMessageOrThrow(message)))].sort().join(', ');
}

function findTranslationError(message, translation) {
    if (!translation) {
        return `"${message}" has no translation`;
    }
    const [expectedNames, actualNames] = [message, translation].map(formatPlaceholders);
    return actualNames === expectedNames
        ? null
        : `"${translation}" has placeholders [${actualNames}], expected [${expectedNames}]`;
}

/** Lists the missing, mismatched and unused translations. Both arguments map ids: to `{ message }` and to `{ translation }`. */
function listCatalogErrors(sourceMessages, entries) {
    const unusedIds = Object.keys(entries).filter(id => !(id in sourceMessages));
    return [
        ...Object.entries(sourceMessages).map(([id, { message }]) =>
            findTranslationError(message, entries[id]?.translation),
        ),
        ...unusedIds.map(id => `"${entries[id].message ?? id}" is not in the source`),
    ].filter(Boolean);
}

module.exports = { listCatalogErrors };
