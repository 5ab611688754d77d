import { msg } from '@lingui/core/macro';

/** The names of the envelopes, papers and palettes, by id. They are kept out of src/letters, which the web reader bundles. */
export const THEME_TITLES = {
    classic: msg({ message: 'Classic', context: 'letter theme' }),
    airmail: msg({ message: 'Airmail', context: 'letter theme' }),
    kraft: msg({ message: 'Kraft', context: 'letter theme' }),
    lace: msg({ message: 'Lace', context: 'letter theme' }),
    meadow: msg({ message: 'Meadow', context: 'letter theme' }),
    ribbon: msg({ message: 'Ribbon', context: 'letter theme' }),
    deco: msg({ message: 'Deco', context: 'letter theme' }),
    starlight: msg({ message: 'Starlight', context: 'letter theme' }),
    deckle: msg({ message: 'Deckle Edge', context: 'letter theme' }),
    plain: msg({ message: 'Plain', context: 'letter theme' }),
    ruled: msg({ message: 'Ruled', context: 'letter theme' }),
    laid: msg({ message: 'Laid', context: 'letter theme' }),
    botanical: msg({ message: 'Botanical', context: 'letter theme' }),
    gilded: msg({ message: 'Gilded', context: 'letter theme' }),
    ivory: msg({ message: 'Ivory', context: 'letter theme' }),
    blush: msg({ message: 'Blush', context: 'letter theme' }),
    sage: msg({ message: 'Sage', context: 'letter theme' }),
    sky: msg({ message: 'Sky', context: 'letter theme' }),
    lavender: msg({ message: 'Lavender', context: 'letter theme' }),
    terracotta: msg({ message: 'Terracotta', context: 'letter theme' }),
    marigold: msg({ message: 'Marigold', context: 'letter theme' }),
    midnight: msg({ message: 'Midnight', context: 'letter theme' }),
};
