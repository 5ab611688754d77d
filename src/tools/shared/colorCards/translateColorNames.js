import { getI18n } from '~/global/locale';

/** Returns `namedColors` with each `name` in the language of a creation's `locale`. */
export function translateColorNames(namedColors, locale) {
    return namedColors.map(color => ({ ...color, name: getI18n(locale)._(color.name) }));
}
