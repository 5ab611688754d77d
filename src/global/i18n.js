import { I18n } from '@lingui/core';

function escapeBackslashes(values = {}) {
    const escapeValue = value => (typeof value === 'string' ? value.replaceAll('\\', '\\x5c') : value);
    return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, escapeValue(value)]));
}

/** Lingui decodes \xNN and \uNNNN after it has inserted the values. This subclass keeps those that a user typed. */
export class LiteralValuesI18n extends I18n {
    _(message, values, options) {
        return message?.values
            ? super._({ ...message, values: escapeBackslashes(message.values) })
            : super._(message, escapeBackslashes(values), options);
    }
}

/** The instance of the app's screens. lingui.config.js points the macros at it. */
export const i18n = new LiteralValuesI18n({});
