import { PALETTES } from './palettes';

export { PALETTES };

export const ENVELOPES = [
    { id: 'classic', title: 'Classic', isPro: false },
    { id: 'airmail', title: 'Airmail', isPro: false },
    { id: 'kraft', title: 'Kraft', isPro: false },
    { id: 'lace', title: 'Lace', isPro: false },
    { id: 'meadow', title: 'Meadow', isPro: true },
    { id: 'ribbon', title: 'Ribbon', isPro: true },
    { id: 'deco', title: 'Deco', isPro: true },
    { id: 'starlight', title: 'Starlight', isPro: true },
];

export const STATIONERY = [
    { id: 'deckle', title: 'Deckle Edge', isPro: false },
    { id: 'plain', title: 'Plain', isPro: false },
    { id: 'ruled', title: 'Ruled', isPro: false },
    { id: 'laid', title: 'Laid', isPro: true },
    { id: 'botanical', title: 'Botanical', isPro: true },
    { id: 'gilded', title: 'Gilded', isPro: true },
];

export const DEFAULT_THEME_IDS = { envelopeId: ENVELOPES[0].id, paletteId: PALETTES[0].id, stationeryId: STATIONERY[0].id };

function findThemeOrDefault(themes, themeId) {
    return themes.find(theme => theme.id === themeId) ?? themes[0];
}

/** Returns `{ envelope, palette, stationery }` for a letter's theme ids. An unknown id gives the default. */
export function resolveLetterTheme({ envelopeId, paletteId, stationeryId }) {
    return {
        envelope: findThemeOrDefault(ENVELOPES, envelopeId),
        palette: findThemeOrDefault(PALETTES, paletteId),
        stationery: findThemeOrDefault(STATIONERY, stationeryId),
    };
}
