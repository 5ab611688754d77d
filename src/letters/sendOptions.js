// A letter stores these, so that a failed send loses no choice. It never stores the password itself.
const DEFAULT_SEND_OPTIONS = {
    to: '',
    from: '',
    canKeep: true,
    expiryDays: null,
    opensAt: null,
    hasPassword: false,
    passwordHint: '',
};

// Names and hints are shown on one line.
function normalizeValue(value) {
    return typeof value === 'string' ? value.trim().replace(/\s+/g, ' ') : value;
}

/** Returns the send options that are defined in `source`, which is a letter or a form's values. */
export function pickSendOptions(source) {
    const names = Object.keys(DEFAULT_SEND_OPTIONS).filter(name => source[name] !== undefined);
    return Object.fromEntries(names.map(name => [name, normalizeValue(source[name])]));
}

/** Returns every send option of `letter`. `lastFrom` is the From of a letter that has none yet. */
export function getSendOptions(letter, lastFrom = '') {
    // Version 1 stored the chosen expiry only with an unconfirmed upload.
    const expiryDays = letter.pendingSend?.expiryDays ?? null;
    return { ...DEFAULT_SEND_OPTIONS, from: lastFrom, expiryDays, ...pickSendOptions(letter) };
}
