/** Returns the style, ink, font or other option with `id`, and throws when `options` has none. */
export function getOption(options, id) {
    const option = options.find(candidate => candidate.id === id);
    if (!option) {
        throw new Error(`id ${id} is not one of ${options.map(candidate => candidate.id).join(', ')}`);
    }
    return option;
}
