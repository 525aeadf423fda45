<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Belter</title>
  </head>
  <body>
    <main id="phone"></main>
    <aside id="panel" aria-label="Developer panel"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
