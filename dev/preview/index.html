<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Droplight</title>
    <link rel="icon" href="/favicon.svg" />
    <link rel="stylesheet" href="./frame.css" />
  </head>
  <body>
    <main id="app"></main>
    <aside id="panel" aria-label="Development controls"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
