import { createHmac } from 'node:crypto';

import { createNodeCrypto } from '../../../test/services/createNodeCrypto';
import { createTicketCode, formatTicketCode, parseTypedCode } from '../code';
import { createTicketPayload, parseTicketPayload } from '../payload';
import { createTicketIdentity, createTicketSignature } from '../signature';
import { matchTypedCode, verifyTicketPayload } from '../verification';

const crypto = createNodeCrypto();
const SECRET_BYTES = Uint8Array.from({ length: 32 }, (_, index) => index);
const FIELDS = { title: 'Midsummer 夏至 🎉', date: '2027-03-01' };
const PRINTABLE_CHARACTERS = Array.from({ length: 95 }, (_, index) => String.fromCharCode(32 + index));

const STUB = {
    id: '0b9f6c1e-52d7-4a38-9e41-7c2d8f5a6b03',
    code: 'K7QOI2BXWM4D',
    signature: 'q+7/0Zr5Jm1cXw9uT3hLkP2sVd8aYb4nGf6eRi+/oUw=',
};
const PAYLOAD = 'TKT1.0b9f6c1e-52d7-4a38-9e41-7c2d8f5a6b03.K7QOI2BXWM4D.q-7_0Zr5Jm1cXw9uT3hLkP2sVd8aYb4nGf6eRi-_oUw';

function createTestTicket(secretBytes) {
    return createTicketIdentity(crypto, secretBytes, { ...FIELDS, id: crypto.createUuid() });
}

function listStatuses(payloads) {
    return [...new Set(payloads.map(payload => verifyTicketPayload(crypto, payload, [STUB]).status))];
}

describe('code', () => {
    describe('of 200 random ids', () => {
        let codes;

        beforeAll(async () => {
            codes = await Promise.all(Array.from({ length: 200 }, () => createTicketCode(crypto, crypto.createUuid())));
        });

        test('is distinct for each', () => {
            expect(new Set(codes).size).toBe(200);
        });

        test('has 12 characters', () => {
            expect(codes.filter(code => code.length !== 12)).toEqual([]);
        });

        test('uses the whole base32 alphabet', () => {
            expect([...new Set(codes.join(''))].sort().join('')).toBe('234567ABCDEFGHIJKLMNOPQRSTUVWXYZ');
        });
    });

    test('a code is printed in groups of four', () => {
        expect(formatTicketCode(STUB.code)).toBe('K7QO-I2BX-WM4D');
    });

    test.each([
        ['lower case', 'k7qoi2bxwm4d'],
        ['spaces', ' k7qo i2bx  wm4d\n'],
        ['hyphens', 'K7QO-I2BX-WM4D'],
        ['the dashes of smart punctuation', 'K7QO–I2BX—WM4D'],
        ['full-width characters', 'Ｋ７ＱＯ－Ｉ２ＢＸ－ＷＭ４Ｄ'],
        ['digits for similar letters', 'K7Q0-128X-WM4D'],
    ])('a code typed with %s is read', (_, typedText) => {
        expect(parseTypedCode(typedText)).toBe(STUB.code);
    });

    test.each(['', 'K7QO-I2BX', 'K7QO-I2BX-WM4DA', 'K7QO-I2BX-WM49'])('%j is not a code', typedText => {
        expect(parseTypedCode(typedText)).toBeNull();
    });
});

describe('signature', () => {
    test('it is the HMAC-SHA256 of id, title, date and code', async () => {
        const signedText = `${STUB.id}|Midsummer 夏至 🎉|2027-03-01|${STUB.code}`;
        const expectedSignature = createHmac('sha256', SECRET_BYTES).update(signedText).digest('base64');

        expect(await createTicketSignature(crypto, SECRET_BYTES, { ...STUB, ...FIELDS })).toBe(expectedSignature);
    });

    test('two tickets with the same fields are unrelated', async () => {
        const firstTicket = await createTestTicket(SECRET_BYTES);
        const secondTicket = await createTestTicket(SECRET_BYTES);

        expect(verifyTicketPayload(crypto, createTicketPayload(firstTicket), [secondTicket]).status).toBe('unknown');
    });
});

describe('payload', () => {
    test('it contains the id, the code and the signature in base64url', () => {
        expect(createTicketPayload(STUB)).toBe(PAYLOAD);
    });

    test('a version 1 payload parses to the stored fields', () => {
        expect(parseTicketPayload(PAYLOAD)).toEqual(STUB);
    });

    test('a signature with non-zero unused bits does not parse', () => {
        expect(parseTicketPayload(PAYLOAD.replace(/w$/, 'x'))).toBeNull();
    });
});

describe('verification', () => {
    test('a payload is valid for its own stub among others', async () => {
        const otherStub = await createTestTicket(SECRET_BYTES);

        expect(verifyTicketPayload(crypto, PAYLOAD, [otherStub, STUB])).toEqual({ status: 'valid', stubId: STUB.id });
    });

    test('every replacement of one character is invalid', () => {
        const editedPayloads = [...PAYLOAD]
            .flatMap((_, index) =>
                PRINTABLE_CHARACTERS.map(text => PAYLOAD.slice(0, index) + text + PAYLOAD.slice(index + 1)),
            )
            .filter(payload => payload !== PAYLOAD);

        expect(listStatuses(editedPayloads)).toEqual(['invalid']);
    });

    test('every insertion or deletion of one character is invalid', () => {
        const editedPayloads = [...PAYLOAD].flatMap((_, index) => [
            PAYLOAD.slice(0, index) + PAYLOAD.slice(index + 1),
            `${PAYLOAD.slice(0, index + 1)}A${PAYLOAD.slice(index + 1)}`,
        ]);

        expect(listStatuses(editedPayloads)).toEqual(['invalid']);
    });

    test('a known signature under another id and code is invalid', async () => {
        const otherTicket = await createTestTicket(SECRET_BYTES);

        expect(listStatuses([createTicketPayload({ ...otherTicket, signature: STUB.signature })])).toEqual(['invalid']);
    });

    test('text that is not a payload is invalid', () => {
        expect(listStatuses(['', 'https://example.com', STUB.code, `${PAYLOAD}\n`])).toEqual(['invalid']);
    });

    test("another device's ticket is unknown", async () => {
        const otherTicket = await createTestTicket(crypto.getRandomBytes(32));

        expect(listStatuses([createTicketPayload(otherTicket)])).toEqual(['unknown']);
    });

    test('a typed code finds its stub without being valid', async () => {
        const ticket = { stub: STUB };

        expect(await matchTypedCode(crypto, STUB.code, [ticket])).toEqual({ status: 'codeMatches', ticket });
    });

    test('a typed code without a stub is not found', async () => {
        expect((await matchTypedCode(crypto, 'AAAAAAAAAAAA', [{ stub: STUB }])).status).toBe('codeNotFound');
    });
});
