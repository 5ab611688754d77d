import { createEnvelopeLayers, ENVELOPE_ASPECT_RATIO } from '~/letters/artwork/envelope';
import { createPaperDrawing } from '~/letters/artwork/paper';
import { createSvgElement } from '~/letters/dom/createSvgElement';
import { OPENING_GEOMETRY, OPENING_STEPS } from '~/letters/openingAnimation';

import { createElement } from './createElement';

function createLayer(className, drawing) {
    return createElement('span', { class: `layer ${className}` }, [createSvgElement(drawing)]);
}

// envelope.css holds the keyframes, and reads their distances, durations and delays from these properties.
function setAnimationProperties(element) {
    for (const [name, value] of Object.entries(OPENING_GEOMETRY)) {
        element.style.setProperty(`--${name}`, value);
    }
    for (const [stepName, { startMs, endMs }] of Object.entries(OPENING_STEPS)) {
        element.style.setProperty(`--${stepName}`, `${endMs - startMs}ms ${startMs}ms`);
    }
}

/** Returns the sealed envelope. A click calls `onOpenStart`, plays the opening animation and then calls `onOpenEnd`. */
export function createEnvelopeView(letter, { onOpenStart, onOpenEnd }) {
    const layers = createEnvelopeLayers(letter);
    const card = createLayer('card', createPaperDrawing(letter, ENVELOPE_ASPECT_RATIO));
    const button = createElement('button', { class: 'envelope', 'aria-label': 'Open the letter' }, [
        createLayer('open-flap', layers.openFlap),
        createLayer('interior', layers.interior),
        card,
        createLayer('pocket', layers.pocket),
        createLayer('closed-flap', layers.closedFlap),
        createLayer('seal', layers.seal),
    ]);
    const view = createElement('div', { class: 'envelope-view' }, [
        createElement('h1', {}, ['A letter for you']),
        button,
        createElement('p', {}, [
            matchMedia('(pointer: fine)').matches ? 'Click the envelope to open it' : 'Tap the envelope to open it',
        ]),
    ]);
    setAnimationProperties(view);

    async function openEnvelope() {
        onOpenStart();
        card.dataset.title = letter.title;
        view.classList.add('is-opening');
        // Under Reduce Motion the style sheet starts no animation, so this resolves at once.
        await Promise.allSettled(view.getAnimations({ subtree: true }).map(animation => animation.finished));
        onOpenEnd();
    }
    button.addEventListener('click', openEnvelope, { once: true });
    return view;
}
