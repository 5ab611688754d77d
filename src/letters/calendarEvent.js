// RFC 5545 limits a line to 75 octets, and a continuation line starts with a space. Only the ASCII link is that long.
const LINE_CHUNK_PATTERN = /.{1,74}/gu;

function formatTime(date) {
    return date.toISOString().replace(/[-:]|\.\d+/g, '');
}

/**
 * Returns an iCalendar file with one event and its alarm at the ISO time `opensAt`. The event holds the whole `link`.
 * Opening a file needs no permission, whereas expo-calendar's event dialog needs full calendar access on iOS 16.
 */
export function createCalendarEvent({ title, opensAt, link }) {
    const summary = title.replace(/[\\;,]/g, '\\$&');
    const lines = [
        'BEGIN:VCALENDAR',
        'VERSION:2.0',
        'PRODID:-//Deckle//Letters//EN',
        'BEGIN:VEVENT',
        // The same UID makes a second import replace the first.
        `UID:${link.split('#')[0]}`,
        `DTSTAMP:${formatTime(new Date())}`,
        `DTSTART:${formatTime(new Date(opensAt))}`,
        'DURATION:PT15M',
        `SUMMARY:${summary}`,
        `DESCRIPTION:${link}`,
        `URL:${link}`,
        'BEGIN:VALARM',
        'ACTION:DISPLAY',
        `DESCRIPTION:${summary}`,
        'TRIGGER:PT0S',
        'END:VALARM',
        'END:VEVENT',
        'END:VCALENDAR',
    ];
    return lines.map(line => `${line.match(LINE_CHUNK_PATTERN).join('\r\n ')}\r\n`).join('');
}
