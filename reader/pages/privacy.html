<title>Privacy policy · Deckle</title>
<!-- body -->
<main>
    <article>
        <h1>Deckle’s privacy policy</h1>
        <!-- policy -->
    </article>
</main>
<footer><a href="delete-account">Delete your account</a></footer>
