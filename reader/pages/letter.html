<meta name="robots" content="noindex, nofollow" />
<meta property="og:title" content="{title}" />
<meta property="og:description" content="{description}" />
<title>{title} · Deckle</title>
<!-- body -->
<main>
    <noscript>
        <div class="notice">
            <h1>{title}</h1>
            <p>{noScript}</p>
        </div>
    </noscript>
</main>
<footer>{footer}</footer>
