import { activateLocale } from '~/global/locale';

import { BRITISH_PREFERENCES } from '../services/createFakeLocalization';

// The app activates a locale at launch. Code that a test calls directly needs one too.
activateLocale(BRITISH_PREFERENCES);
beforeEach(() => activateLocale(BRITISH_PREFERENCES));
