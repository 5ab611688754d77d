form {
    display: grid;
    gap: 0.5rem;
    width: min(86vw, 22rem);
    overflow-wrap: anywhere;
}

.field {
    display: flex;
    min-height: 48px;
    padding: 0 1rem;
    border: 1px solid var(--muted-text);
    border-radius: 24px;
    background: var(--glow);
}

.field:focus-within {
    outline: 2px solid var(--text);
}

.field input {
    flex: 1;
    width: 0;
    outline: none;
}

[role='alert'] {
    color: var(--error-text);
    text-wrap: balance;
}

[type='submit'] {
    background: var(--text);
    color: var(--background);
}
