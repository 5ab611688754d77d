import { getReplaceChoice, replaceSourceCreation } from '~/editor/export/replaceChoice';
import { exportArtwork } from '~/graphics/exportArtwork';
import { deleteCreations } from '~/store/actions/creations';

import { photoTicketTool } from '..';
import { limitRenderSize } from '../../../../test/editor/limitRenderSize';
import { openTestEditor } from '../../../../test/editor/openTestEditor';
import { readPdf } from '../../../../test/pixels/readPdf';
import { startTicketStore } from '../../../../test/tickets/startTicketStore';
import { addGuestTickets } from '../addGuestTickets';
import { createPrintShopArtwork } from '../createPrintShopArtwork';
import { addGuestItems } from '../guests/guestItems';

jest.mock('~/graphics/noise', () => require('../../../../test/pixels/sawtoothNoise'));

const PHOTO = {
    fileName: 'photo.png',
    previewFileName: 'preview.png',
    width: 8,
    height: 8,
    palette: [{ hex: '#3A6536', weight: 1 }],
};
const GUESTS = [
    { name: 'Grace', seat: 'B1' },
    { name: 'Alan', seat: null },
];

let phone;
let sourceCreation;

beforeEach(async () => {
    limitRenderSize(32);
    phone = startTicketStore();
    const options = { photos: [PHOTO], store: phone.store };
    const { session, exportAll } = await openTestEditor(phone.services, photoTicketTool, options);
    session.updateParams({ title: 'Midsummer', guest: 'Ada', seat: 'A1', time: '19:30', styleId: 'boardingPass' });
    [sourceCreation] = await exportAll();
});

function openSourceCreation() {
    return openTestEditor(phone.services, photoTicketTool, { sourceCreation, store: phone.store });
}

async function editAgain(applyEdit) {
    const { editor, exportAll } = await openSourceCreation();
    applyEdit(editor.session);
    return { editor, creations: await exportAll() };
}

async function scanCreation({ params }, options) {
    return (await phone.scanTicket(params.identity, options)).status;
}

async function listTickets() {
    return (await phone.listEvents()).flatMap(event => event.tickets);
}

describe('Edit again', () => {
    test('with a new seat keeps the identity', async () => {
        const { creations } = await editAgain(session => session.updateParams({ seat: 'B2' }));

        expect(creations[0].params.identity).toEqual(sourceCreation.params.identity);
    });

    test("with a new seat updates the event's only ticket", async () => {
        await editAgain(session => session.updateParams({ seat: 'B2' }));

        expect(await listTickets()).toMatchObject([{ guest: 'Ada', seat: 'B2' }]);
    });

    test('keeps a check-in after the old version is permanently deleted', async () => {
        await scanCreation(sourceCreation, { shouldCheckIn: true });
        await editAgain(session => session.updateParams({ seat: 'B2' }));

        await phone.dispatch(deleteCreations([sourceCreation.id]));

        expect(await scanCreation(sourceCreation)).toBe('used');
    });

    test.each([{ title: 'Midwinter' }, { date: '2040-01-01' }])(
        'with %j cancels the ticket that it replaces',
        async changes => {
            const { editor, creations } = await editAgain(session => session.updateParams(changes));

            await phone.dispatch(replaceSourceCreation(editor));

            expect([await scanCreation(sourceCreation), await scanCreation(creations[0])]).toEqual(['cancelled', 'valid']);
        },
    );

    test('gives added guests their own codes', async () => {
        await editAgain(session => addGuestItems(session, GUESTS));

        expect((await listTickets()).map(ticket => ticket.guest)).toEqual(['Ada', 'Grace', 'Alan']);
    });

    test('gives added guests their own codes after their draft is resumed', async () => {
        const { session, keepDraft } = await openSourceCreation();
        addGuestItems(session, GUESTS);
        await keepDraft();

        const creations = await (await openSourceCreation()).exportAll();

        expect(new Set(creations.map(({ params }) => params.identity.code)).size).toBe(3);
    });

    test('does not cancel the ticket by default when an interrupted export has left only added guests', async () => {
        const { editor, session, exportAll } = await openSourceCreation();
        const controller = new AbortController();
        addGuestItems(session, GUESTS);

        const exportPromise = exportAll({ signal: controller.signal, onCreation: () => controller.abort() });

        await expect(exportPromise).rejects.toMatchObject({ code: 'cancelled' });
        expect(getReplaceChoice(editor).isReplaceDefault).toBe(false);
    });
});

test('addGuestTickets adds its guests to the event of the template', async () => {
    await phone.dispatch(addGuestTickets(sourceCreation, GUESTS));

    const [event] = await phone.listEvents();
    expect(event.tickets).toMatchObject([{ guest: 'Ada' }, { guest: 'Grace', seat: 'B1' }, { guest: 'Alan', seat: null }]);
});

test('addGuestTickets copies the photos and params of the template', async () => {
    const onCreation = jest.fn();

    await phone.dispatch(addGuestTickets(sourceCreation, GUESTS, { onCreation }));

    expect(onCreation.mock.lastCall[0]).toMatchObject({
        photos: sourceCreation.photos,
        params: { styleId: 'boardingPass', time: '19:30' },
    });
});

test('a batch reads its photo once', async () => {
    const readFile = jest.spyOn(phone.services.mediaStore, 'readFile');

    await phone.dispatch(addGuestTickets(sourceCreation, GUESTS));

    expect(readFile).toHaveBeenCalledTimes(1);
});

test('a print-shop PDF has one page for each ticket', async () => {
    const creations = [sourceCreation];
    await phone.dispatch(addGuestTickets(sourceCreation, GUESTS, { onCreation: creation => creations.push(creation) }));
    // A page must be larger than its bleed.
    limitRenderSize(240);

    const { bytes } = await exportArtwork(createPrintShopArtwork(creations, true), {
        readFile: phone.services.mediaStore.readFile,
    });

    expect(readPdf(bytes).pages.map(page => page.images.length)).toEqual([1, 1, 1]);
});
