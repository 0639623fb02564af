<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Plimsoll preview</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/preview/index.css" />
        <script src="/preview/index.js" defer></script>
    </head>
    <body>
        <main id="phone"></main>
        <aside id="panel" aria-label="Dev panel"></aside>
    </body>
</html>
