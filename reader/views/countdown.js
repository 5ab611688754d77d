import { splitCountdown } from '~/letters/countdown';

import { createCalendarEvent } from '../../src/letters/calendarEvent';
import { createElement } from '../createElement';
import { formatMessage, MESSAGES } from '../messages';

// The page's language, with the browser's region for it, which decides the order of a date and the clock.
function getLocale() {
    const { lang } = document.documentElement;
    return navigator.languages.find(tag => tag.split('-')[0] === lang.split('-')[0]) ?? lang;
}

// The count is formatted apart from its unit, because Arabic writes "two days" as one word without a number.
function createUnitCell([unit, count]) {
    const parts = new Intl.NumberFormat(getLocale(), { style: 'unit', unit, unitDisplay: 'long' }).formatToParts(count);
    return createElement('div', {}, [
        createElement('span', { class: 'count' }, [count.toLocaleString(getLocale(), { useGrouping: false })]),
        ` ${parts.find(({ type }) => type === 'unit').value}`,
    ]);
}

function createCalendarLink({ opensAt, link }) {
    const calendarEvent = createCalendarEvent({ title: MESSAGES.eventTitle, opensAt, link });
    // The file is made in the browser, because it holds the key.
    const href = `data:text/calendar;charset=utf-8,${encodeURIComponent(calendarEvent)}`;
    return createElement('a', { class: 'text-button', href, download: 'letter.ics' }, [MESSAGES.addToCalendar]);
}

/** Returns the `element` with the opening time in the reader's time zone, a countdown and Add to Calendar, and its setters. */
export function createCountdown({ opensAt, link }) {
    const dateTime = new Date(opensAt).toLocaleString(getLocale(), { dateStyle: 'full', timeStyle: 'short' });
    const timer = createElement('div', { class: 'timer', role: 'timer' });
    const status = createElement('p', { role: 'status' });

    return {
        element: createElement('div', { class: 'countdown' }, [
            createElement('p', {}, [formatMessage(MESSAGES.openingTime, { dateTime })]),
            timer,
            status,
            createCalendarLink({ opensAt, link }),
        ]),
        setRemainingTime: remainingMs =>
            timer.replaceChildren(...Object.entries(splitCountdown(remainingMs)).map(createUnitCell)),
        setIsReconnecting(isReconnecting) {
            timer.hidden = isReconnecting;
            status.textContent = isReconnecting ? MESSAGES.reconnecting : '';
        },
    };
}
