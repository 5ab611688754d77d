<meta name="robots" content="noindex, nofollow" />
<meta property="og:title" content="A letter for you" />
<meta property="og:description" content="Sealed with Deckle. Only someone with this link can open it." />
<title>A letter for you · Deckle</title>
<!-- body -->
<main>
    <noscript>
        <div class="notice">
            <h1>A letter for you</h1>
            <p>Turn on JavaScript to open it. The letter is encrypted, and only your browser can unlock it.</p>
        </div>
    </noscript>
</main>
<footer>Sent with Deckle · End-to-end encrypted</footer>
