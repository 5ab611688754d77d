<title>{privacyTitle} · Deckle</title>
<!-- body -->
<main>
    <article>
        <h1>{privacyHeading}</h1>
        <!-- policy -->
    </article>
</main>
<footer><a href="delete-account">{deletionTitle}</a></footer>
