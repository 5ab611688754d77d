:root {
    --background: #e6ddcf;
    --glow: #f8f3e9;
    --text: #2e2620;
    --muted-text: #5c5147;
    --error-text: #9a2b22;
}

@media (prefers-color-scheme: dark) {
    :root {
        --background: #141210;
        --glow: #302a24;
        --text: #f1e9dc;
        --muted-text: #b9ae9f;
        --error-text: #ffb4a9;
    }
}

html {
    background: var(--background);
    -webkit-text-size-adjust: 100%;
}

body {
    display: flex;
    flex-direction: column;
    min-height: 100vh;
    min-height: 100dvh;
    margin: 0;
    background: radial-gradient(90vmax 62vh at 50% 42vh, var(--glow), var(--background)) no-repeat;
    color: var(--text);
    font:
        1.1875rem/1.4 'EB Garamond',
        Garamond,
        'Iowan Old Style',
        Georgia,
        serif;
}

/* By default a Japanese or Korean line can break inside a word. */
:is(.notice, .envelope-view):lang(ja) {
    word-break: auto-phrase;
}

:is(.notice, .envelope-view):lang(ko) {
    word-break: keep-all;
}

main {
    display: grid;
    flex: 1;
    grid-template-columns: minmax(0, 1fr);
    place-items: center;
    overflow-x: clip;
}

footer {
    padding: 1rem;
    color: var(--muted-text);
    font-size: 0.9375rem;
    text-align: center;
    text-wrap: balance;
}

h1 {
    margin: 0;
    outline: none;
    font-size: clamp(2rem, 6vmin, 2.75rem);
    font-style: italic;
    font-synthesis: none;
    font-weight: 400;
    line-height: 1.15;
}

p:where(:not(article *)) {
    margin: 0;
    color: var(--muted-text);
}

button,
input {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
}

button {
    cursor: pointer;
    -webkit-tap-highlight-color: transparent;
}

button:disabled {
    opacity: 0.4;
    cursor: default;
}

:is(a, button):focus-visible {
    outline: 2px solid var(--text);
    outline-offset: 5px;
}

.text-button,
.round-button {
    display: inline-grid;
    place-items: center;
    min-width: 44px;
    min-height: 48px;
    border-radius: 24px;
    touch-action: manipulation;
}

.text-button {
    box-sizing: border-box;
    padding: 0 1.5rem;
    border: 1px solid;
    color: inherit;
    text-decoration: none;
}

:is(.text-button, .round-button):not(:disabled):active {
    background: var(--text);
    color: var(--background);
}

.notice {
    max-width: 28rem;
    padding: 1.5rem;
    text-align: center;
    text-wrap: balance;
}

.notice svg {
    width: 6rem;
    height: 6rem;
    margin-bottom: 1rem;
    color: var(--muted-text);
}

.notice p {
    margin: 0.75rem 0 1.5rem;
}

.visually-hidden {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
    user-select: none;
}
