/** The page's messages, in its one language. build.mjs inlines them from reader/locales. */
export const MESSAGES = JSON.parse(document.getElementById('messages').textContent);

/** Replaces each `{name}` in `message` with `values[name]`. */
export function formatMessage(message, values) {
    return message.replace(/\{(\w+)\}/g, (placeholder, name) => values[name]);
}
