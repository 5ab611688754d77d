<title>Delete your account · Deckle</title>
<!-- body -->
<main>
    <article>
        <h1>Delete your Deckle account</h1>
        <p>You don’t need the app for this. It happens at once and cannot be undone. It removes:</p>
        <ul>
            <li>your account and its email address</li>
            <li>every letter that you sent from it, so their links stop working</li>
            <li>the account’s link to your PRO purchase</li>
        </ul>
        <p>
            Letters and creations on your phone stay, and so do copies that recipients have kept. We keep only random
            identifiers of the account and the date, so that it cannot be used again and your purchase can move to a new
            account.
        </p>
        <form method="post">
            <label for="email">Email</label>
            <div class="field"><input id="email" type="email" autocomplete="username" required /></div>
            <label for="password">Password</label>
            <div class="field"><input id="password" type="password" autocomplete="current-password" required /></div>
            <label class="confirmation"><input type="checkbox" required /> I understand that this cannot be undone</label>
            <p id="deletion-error" role="alert"></p>
            <button id="delete" type="submit" class="text-button">Delete my account</button>
        </form>
        <h2>No password?</h2>
        <p>
            If you forgot it, or you sign in with Apple or Google, enter your email above and we will send you a link to set
            one.
        </p>
        <button id="reset" type="button" class="text-button">Email me a link</button>
        <p id="reset-status" role="status"></p>
        <p>
            Or write to <a href="mailto:{publisher.email}?subject=Delete%20my%20Deckle%20account">{publisher.email}</a> from
            the account’s email address, and {publisher.name} will delete it for you.
        </p>
    </article>
    <template>
        <div class="notice">
            <h1 tabindex="-1">Your account is deleted</h1>
            <p>The letters that you sent from it no longer open.</p>
        </div>
    </template>
</main>
<footer><a href="privacy">Privacy policy</a></footer>
