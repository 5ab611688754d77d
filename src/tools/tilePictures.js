/** A picture of what each tool makes, by tile id. `npm run build:pictures` renders the files. */
export const TILE_PICTURES = {};
