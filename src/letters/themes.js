import { PALETTES } from './palettes';

export { PALETTES };

export const ENVELOPES = [
    { id: 'classic', isPro: false },
    { id: 'airmail', isPro: false },
    { id: 'kraft', isPro: false },
    { id: 'lace', isPro: false },
    { id: 'meadow', isPro: true },
    { id: 'ribbon', isPro: true },
    { id: 'deco', isPro: true },
    { id: 'starlight', isPro: true },
];

export const STATIONERY = [
    { id: 'deckle', isPro: false },
    { id: 'plain', isPro: false },
    { id: 'ruled', isPro: false },
    { id: 'laid', isPro: true },
    { id: 'botanical', isPro: true },
    { id: 'gilded', isPro: true },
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
