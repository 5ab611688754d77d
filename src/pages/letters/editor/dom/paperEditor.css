/* PaperEditor sets the app theme's colours as properties, and attachPaper sets the --letter-* ones. */

.paper-editor {
    --target-size: 44px;
    --interface-font: 500 0.875rem/1.3 system-ui, sans-serif;
    position: absolute;
    inset: 0;
    /* Where this is not in a web view, the page bar's z-index would put it above DoubleTapGuard. */
    isolation: isolate;
    display: flex;
    flex-direction: column;
    background: var(--canvas);
    -webkit-tap-highlight-color: transparent;
    -webkit-text-size-adjust: 100%;
}

.paper-scroller {
    display: flex;
    flex: 1;
    flex-direction: column;
    align-items: center;
    min-height: 0;
    overflow: hidden auto;
    overscroll-behavior: contain;
}

.paper-editor .letter-page {
    flex: 1 0 auto;
    width: min(100% - 24px, 640px);
    margin: 6px 0 20px;
}

.paper-editor [hidden] {
    display: none;
}

.paper-editor .ProseMirror {
    outline: none;
    white-space: pre-wrap;
}

/* The text fills the page, so a tap anywhere below it puts the caret at its end. */
.body-field {
    display: flex;
    flex: 1;
    flex-direction: column;
}

.paper-editor .is-editor-empty:first-child::before {
    content: attr(data-placeholder);
    float: left;
    height: 0;
    pointer-events: none;
}

.paper-editor .is-editor-empty::before,
.title-field ::placeholder {
    color: var(--letter-ink);
    opacity: 0.66;
}

/* The hidden copy of the title shares the textarea's grid cell, and so sets its height. */
.title-field {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
}

.title-field::after {
    content: attr(data-title) ' ';
    grid-area: 1 / 1;
    visibility: hidden;
    white-space: pre-wrap;
}

/* A textarea clips its content, so the padding leaves room for the overhang of italic letters. */
.title-field textarea {
    grid-area: 1 / 1;
    margin: 0 -0.3em;
    padding: 0 0.3em;
    border: 0;
    border-radius: 0;
    outline: none;
    overflow: hidden;
    overflow-wrap: inherit;
    background: none;
    color: inherit;
    font: inherit;
    resize: none;
}

.title-error {
    align-self: start;
    margin: -8px 0 12px;
    padding: 4px 8px;
    border-radius: 6px;
    background: var(--error);
    color: var(--onError);
    font: var(--interface-font);
}

.control-bar {
    display: flex;
    flex: none;
    align-items: center;
    align-self: stretch;
    gap: 2px;
    padding: 2px 8px;
    color: var(--onSurface);
    font: var(--interface-font);
    text-align: center;
    -webkit-user-select: none;
    user-select: none;
}

.control-bar .spacer {
    flex: 1;
}

.control-bar button {
    display: grid;
    flex: none;
    place-items: center;
    width: var(--target-size);
    height: var(--target-size);
    padding: 0;
    border: 0;
    border-radius: 12px;
    background: none;
    color: inherit;
    touch-action: manipulation;
}

.control-bar button:active {
    opacity: 0.6;
}

.control-bar button[aria-disabled='true'] {
    opacity: 0.3;
}

.control-bar button[aria-pressed='true'] {
    background: var(--primary);
    color: var(--onPrimary);
}

.control-bar svg {
    width: 24px;
    height: 24px;
    fill: none;
    stroke: currentColor;
    stroke-linecap: round;
    stroke-linejoin: round;
    stroke-width: 1.8;
}

.format-toolbar {
    border-top: 1px solid var(--outlineVariant);
    background: var(--surface);
}

.paper-scroller:not(:focus-within) ~ .format-toolbar .hide-keyboard {
    display: none;
}

/* Above the keyboard of a small phone, the page bar scrolls away to leave room for the text. */
@media (min-height: 340px) {
    .page-bar {
        position: sticky;
        top: 0;
        z-index: 1;
        background: var(--canvas);
        box-shadow: 0 0 4px 2px var(--canvas);
    }
}
