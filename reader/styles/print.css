@page {
    margin: 22mm;
}

/* The printer supplies the paper, so every palette prints as dark text on white, with a break after each page. */
@media print {
    html,
    body,
    main {
        display: block;
        min-height: 0;
        background: none;
        color-scheme: light;
    }

    footer,
    .toolbar,
    .actions,
    .letter-paper,
    .visually-hidden {
        display: none;
    }

    .letter-view,
    .letter-content {
        display: block;
        width: auto;
        padding: 0;
    }

    .letter-view .letter-page {
        --letter-line-height: 21pt;
        display: block;
        min-height: 0;
        color: #000;
        font-size: 13pt;
    }

    .letter-page + .letter-page {
        break-before: page;
    }

    .letter-title {
        color: var(--letter-liner);
    }

    .letter-body mark {
        -webkit-print-color-adjust: exact;
        print-color-adjust: exact;
    }

    [data-ruled] .letter-body::after {
        display: none;
    }
}
