/* The package's own style sheet lists every glyph, which costs 450 bytes more than these ranges. */
@font-face {
    font-family: Caveat;
    font-display: swap;
    src: url('@fontsource/caveat/files/caveat-latin-500-normal.woff2');
    unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F;
}

@font-face {
    font-family: Caveat;
    font-display: swap;
    src: url('@fontsource/caveat/files/caveat-latin-ext-500-normal.woff2');
    unicode-range: U+0100-02BA;
}

@font-face {
    font-family: Caveat;
    font-display: swap;
    src: url('@fontsource/caveat/files/caveat-cyrillic-500-normal.woff2');
    unicode-range: U+0400-045F, U+0490-0491;
}
