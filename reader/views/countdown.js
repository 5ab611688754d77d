import { splitCountdown } from '~/letters/countdown';

import { createCalendarEvent } from '../../src/letters/calendarEvent';
import { createElement } from '../createElement';
import { MESSAGES, SCHEDULED_MESSAGES } from '../messages';

function createUnitCell([unit, count]) {
    const parts = new Intl.NumberFormat(MESSAGES.locale, {
        style: 'unit',
        unit,
        unitDisplay: 'long',
        useGrouping: false,
    }).formatToParts(count);
    const children = parts.map(({ type, value }) =>
        type === 'integer' ? createElement('span', { class: 'count' }, [value]) : value,
    );
    return createElement('div', {}, children);
}

function createCalendarLink({ opensAt, link }) {
    const calendarEvent = createCalendarEvent({ title: SCHEDULED_MESSAGES.eventTitle, opensAt, link });
    // The file is made in the browser, because it holds the key.
    const href = `data:text/calendar;charset=utf-8,${encodeURIComponent(calendarEvent)}`;
    return createElement('a', { class: 'text-button', href, download: 'letter.ics' }, [SCHEDULED_MESSAGES.addToCalendar]);
}

/** Returns the `element` with the opening time in the reader's time zone, a countdown and Add to Calendar, and its setters. */
export function createCountdown({ opensAt, link }) {
    const dateTime = new Date(opensAt).toLocaleString(MESSAGES.locale, { dateStyle: 'full', timeStyle: 'short' });
    const timer = createElement('div', { class: 'timer', role: 'timer' });
    const status = createElement('p', { role: 'status' });

    return {
        element: createElement('div', { class: 'countdown' }, [
            createElement('p', {}, [SCHEDULED_MESSAGES.formatOpeningTime(dateTime)]),
            timer,
            status,
            createCalendarLink({ opensAt, link }),
        ]),
        setRemainingTime: remainingMs =>
            timer.replaceChildren(...Object.entries(splitCountdown(remainingMs)).map(createUnitCell)),
        setIsReconnecting(isReconnecting) {
            timer.hidden = isReconnecting;
            status.textContent = isReconnecting ? SCHEDULED_MESSAGES.reconnecting : '';
        },
    };
}
