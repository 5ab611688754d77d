import { ACCOUNT_DELETION_RECORD } from '~/storage/accountDeletionRecord';
import { CREATION_RECORD } from '~/storage/creationRecord';
import { DELIVERY_REQUEST_RECORD } from '~/storage/deliveryRequestRecord';
import { DOOR_LIST_RECORD } from '~/storage/doorListRecord';
import { KEPT_LETTER_RECORD } from '~/storage/keptLetterRecord';
import { LETTER_RECORD } from '~/storage/letterRecord';
import { OPENED_LETTER_RECORD } from '~/storage/openedLetterRecord';
import { STAMP_RECORD } from '~/storage/stampRecord';
import { TICKET_STUB_RECORD } from '~/storage/ticketStubRecord';
import { YEARLY_DATE_RECORD } from '~/storage/yearlyDateRecord';

import { createCollection } from './records';

export const accountDeletionCollection = createCollection(ACCOUNT_DELETION_RECORD, 'requestedAt');
export const creationCollection = createCollection(CREATION_RECORD, 'createdAt');
export const deliveryRequestCollection = createCollection(DELIVERY_REQUEST_RECORD);
export const doorListCollection = createCollection(DOOR_LIST_RECORD, 'date');
export const keptLetterCollection = createCollection(KEPT_LETTER_RECORD, 'openedAt');
export const letterCollection = createCollection(LETTER_RECORD, 'updatedAt');
export const openedLetterCollection = createCollection(OPENED_LETTER_RECORD, 'openedAt');
export const stampCollection = createCollection(STAMP_RECORD, 'createdAt');
export const ticketStubCollection = createCollection(TICKET_STUB_RECORD, 'createdAt');
export const yearlyDateCollection = createCollection(YEARLY_DATE_RECORD);
