.envelope-view {
    --envelope-width: min(86vw, 62vh, 34rem);
    display: grid;
    justify-items: center;
    gap: clamp(1rem, 5vh, 2.5rem);
    padding: 1rem 0;
    text-align: center;
}

.envelope {
    position: relative;
    width: var(--envelope-width);
    height: calc(var(--envelope-width) / 1.5);
}

.layer,
.layer svg {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
}

.sealed,
.interior {
    box-shadow:
        0 1px 3px rgb(28 15 5 / 24%),
        0 16px 36px -6px rgb(28 15 5 / 36%);
}

.closed-flap {
    transform-origin: top;
}

/* It overlaps the fold by half a pixel, so that antialiasing leaves no seam. */
.open-flap {
    top: calc(0.5px - 100%);
    transform-origin: bottom;
    visibility: hidden;
}

.card {
    display: grid;
    place-items: center;
    transform: scale(var(--cardScale));
    box-shadow: 0 0 14px -2px rgb(28 15 5 / 30%);
}

.card::after {
    content: attr(data-title);
    position: relative;
    max-width: 76%;
    max-height: 80%;
    overflow: hidden;
    color: var(--letter-accent);
    font-size: calc(var(--envelope-width) * var(--cardFontFraction));
    font-style: italic;
    font-synthesis: none;
    line-height: 1.27;
    overflow-wrap: anywhere;
    unicode-bidi: plaintext;
}

.address-line {
    position: absolute;
    inset: calc(var(--envelope-width) * var(--y)) 0 auto;
    color: var(--color);
    /* Chinese uses the device's fonts. A web font is megabytes whole, and requests for its slices would reveal the names. */
    font-family: Caveat, 'Kaiti SC', KaiTi, serif;
    font-size: calc(var(--envelope-width) * var(--fontSize));
    line-height: calc(var(--envelope-width) * var(--height));
    white-space: nowrap;
}

/* Those Kai fonts have the glyph forms of Simplified Chinese. */
.address-line:is(:lang(ja), :lang(zh-Hant)) {
    font-family: Caveat, serif;
}

@media (prefers-reduced-motion: no-preference) {
    .envelope-view {
        animation: enter-envelope 700ms cubic-bezier(0.2, 0.8, 0.2, 1);
    }

    .envelope {
        transition: scale 200ms;
    }

    .envelope:has(button:hover) {
        scale: 1.015;
    }

    .is-opening > :not(.envelope) {
        animation: fade-out var(--breakSeal) forwards;
    }

    .is-opening .seal {
        animation: break-seal var(--breakSeal) ease-in forwards;
    }

    .is-opening .closed-flap {
        animation: lift-flap var(--liftFlap) ease-in forwards;
    }

    .is-opening .open-flap {
        animation: unfold-flap var(--unfoldFlap) ease-out forwards;
    }

    .is-opening .card {
        animation: slide-card var(--slideCard) ease-in-out forwards;
    }

    .is-opening .envelope {
        animation:
            lower-envelope var(--lowerEnvelope) ease-in-out forwards,
            fade-out var(--fadeOut) ease-in forwards;
        pointer-events: none;
    }

    .is-opening button {
        outline: none;
    }
}

@keyframes enter-envelope {
    from {
        transform: translateY(1.5rem);
    }
}

@keyframes break-seal {
    to {
        opacity: 0;
        transform: scale(1.08);
    }
}

@keyframes lift-flap {
    from {
        transform: perspective(60rem) rotateX(0);
    }

    to {
        transform: perspective(60rem) rotateX(90deg);
        visibility: hidden;
    }
}

@keyframes unfold-flap {
    from {
        transform: perspective(60rem) rotateX(-90deg);
    }

    to {
        transform: perspective(60rem) rotateX(0);
        visibility: visible;
    }
}

@keyframes slide-card {
    to {
        transform: translateY(calc(-100% * var(--cardRiseFraction))) scale(var(--cardScale));
    }
}

@keyframes lower-envelope {
    to {
        transform: translateY(calc(100% * var(--envelopeDropFraction)));
    }
}

@keyframes fade-out {
    to {
        opacity: 0;
    }
}
