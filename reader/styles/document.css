@import '@fontsource/eb-garamond/400.css';
@import '@fontsource/eb-garamond/400-italic.css';
@import '@fontsource/eb-garamond/700.css';
@import './page.css';
@import './form.css';

article {
    align-self: start;
    width: min(100% - 2.5rem, 40rem);
    padding: clamp(2rem, 8vw, 4rem) 0 1rem;
    overflow-wrap: anywhere;
}

h2 {
    margin: 2rem 0 0.5rem;
    font-size: 1.375rem;
}

a {
    color: inherit;
}

footer a {
    display: inline-block;
    padding: 0.75rem;
}

form {
    max-width: 100%;
}

form p {
    margin: 0;
}

.confirmation {
    display: flex;
    align-items: center;
    gap: 0.75rem;
    min-height: 48px;
}

.confirmation input {
    flex: none;
    width: 1.375rem;
    height: 1.375rem;
    accent-color: var(--text);
}
