export const TICKET_SCREENS = [];
