<!doctype html>
<html lang="{languageId}" dir="{direction}">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta name="referrer" content="no-referrer" />
        <!-- head -->
        <link
            rel="icon"
            href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 32 32'%3E%3Cpath d='M1 5h30v22H1zl15 13L31 5' fill='%23EDE0C6' stroke='%23A8987A'/%3E%3Ccircle cx='16' cy='17' r='5' fill='%23A92A22'/%3E%3C/svg%3E"
        />
        <!-- style -->
    </head>
    <body>
        <!-- body -->
        <!-- scripts -->
    </body>
</html>
