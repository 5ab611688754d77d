import { readPolicyBlocks } from '../../config/privacyPolicy';
import { LOCAL_SITE_SETTINGS } from '../../dev/functions/siteSettings';
import { getReaderUrl, LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../dev/localConfig';
import { pressControl } from '../../dev/screenshots/previewActions.mjs';
import { createAdminClients } from '../services/createAdminClients';
import { createEmulatorAccount } from '../services/createEmulatorAccount';
import { listAxeViolations, setUpWebReader } from './setUpWebReader';

const { publisher } = LOCAL_SITE_SETTINGS;

let page;

setUpWebReader(context => ({ page } = context));

test('/privacy shows every block of PRIVACY_POLICY.md, with the publisher', async () => {
    const expectedTexts = readPolicyBlocks('en').map(({ text }) =>
        text.replace('{publisher.name}', publisher.name).replace('{publisher.email}', publisher.email),
    );

    await page.goto(`${getReaderUrl()}/privacy`);

    expect(await page.locator('article :is(h2, p, li)').allTextContents()).toEqual(expectedTexts);
});

test('the link from /privacy/ leads to the deletion page', async () => {
    await page.goto(`${getReaderUrl()}/privacy/`);

    await pressControl(page, 'Delete your account', 'link');

    expect(await page.getByRole('link', { name: publisher.email }).getAttribute('href')).toContain(
        `mailto:${publisher.email}`,
    );
});

test.each(['privacy', 'delete-account'])('axe finds no violation in /%s', async path => {
    await page.goto(`${getReaderUrl()}/${path}`);

    expect(await listAxeViolations(page)).toEqual([]);
});

describe('/delete-account', () => {
    const { auth, firestore, closeClients } = createAdminClients(PROJECT_ID);
    let account;

    beforeEach(async () => {
        account = await createEmulatorAccount();
        await page.goto(`${getReaderUrl()}/delete-account`);
        await page.getByLabel('Email').fill(account.email);
    });
    afterAll(closeClients);

    async function submitDeletion(password) {
        await page.getByLabel('Password').fill(password);
        await page.getByRole('checkbox').check();
        await pressControl(page, 'Delete my account');
    }

    test('deletes the account and its letters', async () => {
        const { uid } = await auth.getUserByEmail(account.email);
        const letterReference = await firestore.collection('sharedLetters').add({ ownerId: uid, ciphertext: 'AAAA' });

        await submitDeletion(account.password);

        await page.getByRole('heading', { name: 'Your account is deleted' }).waitFor();
        await expect(auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
        expect((await letterReference.get()).exists).toBe(false);
    });

    test('a wrong password shows an error and keeps the account', async () => {
        await submitDeletion('wrong-password');

        await page.getByText('That email or password is not right.').waitFor();
        await expect(auth.getUserByEmail(account.email)).resolves.toMatchObject({ email: account.email });
    });

    test('a deletion without a response is not reported as complete, and can be repeated', async () => {
        await page.route(/\/deleteAccount$/, route => route.abort());

        await submitDeletion(account.password);

        await page.getByText('We couldn’t confirm the deletion.').waitFor();
        expect(await page.getByRole('button', { name: 'Delete my account' }).isEnabled()).toBe(true);
    });

    test('Email me a link requests a password reset', async () => {
        await pressControl(page, 'Email me a link');

        await page.getByText('the link is on its way').waitFor();
        const response = await fetch(`http://${LOOPBACK_HOST}:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
        expect((await response.json()).oobCodes).toContainEqual(
            expect.objectContaining({ email: account.email, requestType: 'PASSWORD_RESET' }),
        );
    });
});
