/** Returns the result of a react-hook-form resolver. `messagesByField` has null for a valid field. */
export function createResolverResult(values, messagesByField) {
    const errors = Object.entries(messagesByField)
        .filter(([, message]) => message !== null)
        .map(([fieldName, message]) => [fieldName, { type: 'validate', message }]);
    return { values, errors: Object.fromEntries(errors) };
}
