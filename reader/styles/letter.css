.letter-view {
    --page-width: min(100vw - 1.5rem, 44rem);
    width: min(100% - 1.5rem, 44rem);
    padding: clamp(0.75rem, 4vw, 3rem) 0 0.5rem;
}

.letter-view .letter-page {
    --letter-line-height: calc(1.875rem * var(--text-scale, 1));
    min-height: calc(var(--page-width) * 1.414);
    font-size: calc(1.1875rem * var(--text-scale, 1));
}

.letter-view [hidden] {
    display: none;
}

/* Inline, so that copied text has no line feed between blocks. The padding keeps overhanging glyphs from being clipped. */
@media screen {
    .text-block {
        display: inline-block;
        width: 100%;
        margin: 0 -0.5em;
        padding: 0 0.5em;
        vertical-align: top;
        content-visibility: auto;
        /* An upper estimate, because a jump to the page's end stops short when blocks grow. */
        contain-intrinsic-height: auto calc(250 * var(--letter-line-height));
    }
}

@media screen and (min-width: 40rem) {
    .letter-view .letter-page {
        --letter-line-height: calc(2.25rem * var(--text-scale, 1));
        min-height: clamp(28rem, 100vh - 12rem, var(--page-width) * 1.414);
        font-size: calc(1.375rem * var(--text-scale, 1));
    }
}

/* It stays in view, because a page that ends at the window's edge would otherwise look like the whole letter. */
.toolbar {
    position: sticky;
    bottom: 0.75rem;
    display: flex;
    width: fit-content;
    margin: 1.25rem auto;
    padding: 0 4px;
    border-radius: 24px;
    background: var(--glow);
    box-shadow: 0 2px 10px rgb(28 15 5 / 24%);
    font-variant-numeric: lining-nums tabular-nums;
}

.toolbar nav {
    display: flex;
    align-items: center;
    border-inline-end: 1px solid var(--background);
    text-align: center;
}

.page-button::before {
    content: '';
    width: 9px;
    height: 9px;
    border: solid;
    border-width: 2px 2px 0 0;
    transform: translateX(-2px) rotate(45deg);
}

[dir='ltr'] .page-button[data-step='-1'],
[dir='rtl'] .page-button[data-step='1'] {
    transform: scaleX(-1);
}

.size-button::before {
    content: 'A';
    font-size: 1.5rem;
}

.size-button[data-step='-1']::before {
    font-size: 0.9375rem;
}

.actions {
    display: flex;
    flex-wrap: wrap;
    justify-content: center;
    gap: 0.75rem;
    text-align: center;
}

.actions .text-button {
    min-width: 10.75rem;
}

.actions p {
    width: 100%;
}

@media screen and (prefers-reduced-motion: no-preference) {
    .letter-view .letter-page {
        --entry-transform: translateY(2rem) scale(0.9);
        transform-origin: 50% 40vh;
        animation: enter-page 500ms cubic-bezier(0.2, 0.8, 0.2, 1);
    }

    .letter-view [data-turn='forward'] {
        --entry-transform: translateX(30%) rotate(3deg);
    }

    .letter-view [data-turn='back'] {
        --entry-transform: translateX(-30%) rotate(-3deg);
    }
}

@keyframes enter-page {
    from {
        opacity: 0;
        transform: var(--entry-transform);
    }
}
