.countdown {
    width: min(86vw, 34rem);
    white-space: pre-line;
    text-wrap: balance;
}

.timer:not([hidden]) {
    display: grid;
    grid-template-columns: repeat(4, minmax(0, 5rem));
    justify-content: center;
    color: var(--muted-text);
    font-size: 1rem;
}

.timer,
.countdown [role='status'] {
    margin: 1rem 0 1.5rem;
}

.count {
    display: block;
    color: var(--text);
    font-size: 2.25rem;
    font-variant-numeric: lining-nums tabular-nums;
    line-height: 1.1;
}
