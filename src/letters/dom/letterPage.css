/*
 * A page of a letter, for the web reader and the editor. attachPaper sets the --letter-* properties.
 *
 *   .letter-page > .letter-content > (.letter-title, .letter-body > p)
 */

.letter-page {
    --letter-line-height: 1.875rem;
    position: relative;
    display: flex;
    flex-direction: column;
    isolation: isolate;
    color: var(--letter-ink);
    caret-color: var(--letter-accent);
    font-family: 'EB Garamond', Garamond, 'Iowan Old Style', Georgia, serif;
    font-size: 1.1875rem;
    line-height: var(--letter-line-height);
}

.letter-paper,
.letter-paper svg {
    position: absolute;
    inset: 0;
    z-index: -2;
    width: 100%;
    height: 100%;
    pointer-events: none;
}

/* Inset, so that the shadow starts under a deckled edge and leaves no gap beside it. */
.letter-paper::before {
    content: '';
    position: absolute;
    inset: 12px;
    z-index: -3;
    box-shadow: 0 8px 22px 8px rgb(28 15 5 / 26%);
}

.letter-content {
    display: flex;
    flex: 1;
    flex-direction: column;
    padding: var(--letter-margin);
    overflow-wrap: anywhere;
}

.letter-title {
    margin: 0 0 0.5em;
    color: var(--letter-accent);
    font-family: inherit;
    font-size: 1.58em;
    font-style: italic;
    /* Scripts without an italic face, such as Chinese, and emoji stay upright. */
    font-synthesis: none;
    font-weight: 400;
    line-height: 1.27;
}

.letter-body {
    position: relative;
    flex: 1;
}

.letter-body p {
    min-height: var(--letter-line-height);
    margin: 0;
    white-space: pre-wrap;
}

/* Inline boxes of another font would otherwise make a line taller and move the text off the rules. */
.letter-body :is(strong, em, mark) {
    line-height: 1;
}

.letter-body mark {
    border-radius: 0.15em;
    background: var(--letter-highlight);
    color: var(--letter-ink);
}

[data-ruled] .letter-body::after {
    content: '';
    position: absolute;
    inset: 0;
    z-index: -1;
    background: linear-gradient(transparent 80%, var(--letter-accent) 0 calc(80% + 1px), transparent 0) top / 100%
        var(--letter-line-height);
    opacity: 0.22;
    pointer-events: none;
}
