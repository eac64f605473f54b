<!doctype html>
<html lang="pt">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Sorte Perto</title>
  </head>
  <body>
    <aside id="ribbon" lang="en" aria-label="Development tools"></aside>
    <aside id="system" lang="en" aria-label="What the phone was asked to do"></aside>
    <div id="root"></div>
  </body>
</html>
