import { useLingui } from '@lingui/react';

import { translateText } from '~/global/locale';

/** Returns translateText, and renders the component again when the locale changes. */
export function useTranslateText() {
    useLingui();
    return translateText;
}
