import { createAddressLabel } from '~/letters/artwork/addressLabel';
import { createEnvelopeDrawing, createEnvelopeLayers, ENVELOPE_ASPECT_RATIO } from '~/letters/artwork/envelope';
import { createPaperDrawing } from '~/letters/artwork/paper';
import { setPaletteProperties } from '~/letters/dom/attachPaper';
import { createSvgElement } from '~/letters/dom/createSvgElement';
import { OPENING_GEOMETRY, OPENING_STEPS } from '~/letters/openingAnimation';
import { getFirstBlockText } from '~/letters/textBlocks';

import { createButton, createElement } from '../createElement';
import { formatMessage, MESSAGES } from '../messages';

const KANA_OR_HAN_RUN_PATTERN = /([\u3040-\u9FFF]+)/;

function createLayer(className, drawing) {
    return createElement('span', { class: `layer ${className}` }, [createSvgElement(drawing)]);
}

function setProperties(element, properties) {
    for (const [name, value] of Object.entries(properties)) {
        element.style.setProperty(`--${name}`, value);
    }
}

// envelope.css holds the keyframes, and reads their distances, durations and delays from these properties.
function setAnimationProperties(element) {
    setProperties(element, OPENING_GEOMETRY);
    for (const [stepName, { startMs, endMs }] of Object.entries(OPENING_STEPS)) {
        element.style.setProperty(`--${stepName}`, `${endMs - startMs}ms ${startMs}ms`);
    }
}

function createAddressLine({ text, ...properties }) {
    // The matches, at odd indices, fill their em square. At Caveat's size they would touch the label's border.
    const runs = text
        .split(KANA_OR_HAN_RUN_PATTERN)
        .map((run, index) => (index % 2 === 1 ? createElement('small', {}, [run]) : run));
    const line = createElement('span', { class: 'address-line', translate: 'no' }, runs);
    setProperties(line, properties);
    return line;
}

/** Returns the sealed envelope of `letter` above the element `caption`. With `onClick`, a button covers the envelope. */
export function createEnvelopeView(letter, { caption, onClick }) {
    const envelope = createElement('div', { class: 'envelope' }, [createLayer('sealed', createEnvelopeDrawing(letter))]);
    // A line is laid out at once, so it shows one block. That is ample for the app's names of up to 40 graphemes.
    const toLine = letter.to && formatMessage(MESSAGES.to, { name: getFirstBlockText(letter.to) });
    const fromLine = letter.from && formatMessage(MESSAGES.from, { name: getFirstBlockText(letter.from) });
    // The label is laid out for an envelope 1 wide, and envelope.css multiplies its lengths by the real width.
    const label = createAddressLabel({ toLine, fromLine, paletteId: letter.paletteId }, 1);
    if (label) {
        envelope.append(createLayer('address', label.drawing), ...label.lines.map(createAddressLine));
    }
    if (onClick) {
        envelope.append(createButton({ class: 'layer', 'aria-label': MESSAGES.openEnvelope }, onClick));
    }

    const view = createElement('div', { class: 'envelope-view' }, [
        createElement('h1', {}, [MESSAGES.heading]),
        envelope,
        caption,
    ]);
    setPaletteProperties(view, letter);
    setAnimationProperties(view);
    return view;
}

function createOpeningLayers(letter) {
    const layers = createEnvelopeLayers(letter);
    const card = createLayer('card', createPaperDrawing(letter, ENVELOPE_ASPECT_RATIO));
    card.dataset.title = getFirstBlockText(letter.title);
    return [
        createLayer('open-flap', layers.openFlap),
        createLayer('interior', layers.interior),
        card,
        createLayer('pocket', layers.pocket),
        createLayer('closed-flap', layers.closedFlap),
        createLayer('seal', layers.seal),
    ];
}

/** Opens the envelope of `letter` that is on the page. Resolves when the animation ends, or at once under Reduce Motion. */
export async function playOpeningAnimation(letter) {
    if (matchMedia('(prefers-reduced-motion)').matches) {
        return;
    }
    const view = document.querySelector('.envelope-view');
    view.querySelector('.sealed').replaceWith(...createOpeningLayers(letter));
    view.classList.add('is-opening');
    await Promise.allSettled(view.getAnimations({ subtree: true }).map(animation => animation.finished));
}
