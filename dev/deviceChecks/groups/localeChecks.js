import { getI18n } from '~/global/locale';

import { assertEqual } from '../assertions';

function checkPreferences({ localization }) {
    return { detail: JSON.stringify(localization.getPreferences()) };
}

function checkPluralForms() {
    const formatCount = count => getI18n('en-GB')._('{count, plural, one {# page} other {# pages}}', { count });
    assertEqual('plural forms', [1, 2000].map(formatCount).join('; '), '1 page; 2,000 pages');
}

export const LOCALE_CHECKS = [
    { title: 'The language and region load', run: checkPreferences },
    { title: 'Plurals and numbers format', run: checkPluralForms },
];
