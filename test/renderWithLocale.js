import { I18nProvider } from '@lingui/react';
import { render } from '@testing-library/react-native';

import { i18n } from '~/global/i18n';

export function LocaleProvider({ children }) {
    return <I18nProvider i18n={i18n}>{children}</I18nProvider>;
}

/** Renders a component that has translated text, without the rest of the app. */
export function renderWithLocale(element) {
    return render(element, { wrapper: LocaleProvider });
}
