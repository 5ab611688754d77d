import { I18nProvider } from '@lingui/react';
import { render } from '@testing-library/react-native';

import { i18n } from '~/global/i18n';
import { ServicesContext } from '~/global/ServicesContext';

import { createNodeMock } from './createNodeMock';
import { createFakeHaptics } from './services/createFakeHaptics';

/** Renders a component with the locale and `services`, without the rest of the app. Every control needs haptics. */
export function renderWithServices(element, services = { haptics: createFakeHaptics() }) {
    function Providers({ children }) {
        return (
            <I18nProvider i18n={i18n}>
                <ServicesContext value={services}>{children}</ServicesContext>
            </I18nProvider>
        );
    }

    return render(element, { wrapper: Providers, createNodeMock });
}
