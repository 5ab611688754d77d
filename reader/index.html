<!doctype html>
<html lang="en-GB">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta name="referrer" content="no-referrer" />
        <meta name="robots" content="noindex, nofollow" />
        <meta property="og:title" content="A letter for you" />
        <meta property="og:description" content="Sealed with Deckle. Only someone with this link can open it." />
        <title>A letter for you · Deckle</title>
        <link
            rel="icon"
            href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 32 32'%3E%3Cpath d='M1 5h30v22H1zl15 13L31 5' fill='%23EDE0C6' stroke='%23A8987A'/%3E%3Ccircle cx='16' cy='17' r='5' fill='%23A92A22'/%3E%3C/svg%3E"
        />
        <!-- style -->
    </head>
    <body>
        <main>
            <noscript>
                <div class="notice">
                    <h1>A letter for you</h1>
                    <p>Turn on JavaScript to open it. The letter is encrypted, and only your browser can unlock it.</p>
                </div>
            </noscript>
        </main>
        <footer>Sent with Deckle · End-to-end encrypted</footer>
        <!-- scripts -->
    </body>
</html>
