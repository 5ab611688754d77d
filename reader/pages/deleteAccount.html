<title>{deletionTitle} · Deckle</title>
<!-- body -->
<main>
    <article>
        <h1>{deletionHeading}</h1>
        <p>{introduction}</p>
        <ul>
            <li>{removedAccount}</li>
            <li>{removedLetters}</li>
            <li>{removedPurchase}</li>
        </ul>
        <p>{keptData}</p>
        <form method="post">
            <label for="email">{email}</label>
            <div class="field"><input id="email" type="email" autocomplete="username" required /></div>
            <label for="password">{password}</label>
            <div class="field"><input id="password" type="password" autocomplete="current-password" required /></div>
            <label class="confirmation"><input type="checkbox" required /> {confirmation}</label>
            <p id="deletion-error" role="alert"></p>
            <button id="delete" type="submit" class="text-button">{deleteAccount}</button>
        </form>
        <h2>{resetHeading}</h2>
        <p>{resetInstructions}</p>
        <button id="reset" type="button" class="text-button">{sendResetLink}</button>
        <p id="reset-status" role="status"></p>
        <p>{contact} <a href="mailto:{publisher.email}?subject=Delete%20my%20Deckle%20account">{publisher.email}</a></p>
    </article>
    <template>
        <div class="notice">
            <h1 tabindex="-1">{deletedHeading}</h1>
            <p>{deletedMessage}</p>
        </div>
    </template>
</main>
<footer><a href="privacy">{privacyTitle}</a></footer>
