<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="/app/icon.svg" />
    <link rel="apple-touch-icon" href="/app/icon-maskable.png" />
    <link rel="manifest" href="/app/manifest.json" />
    <title>%WEB_TITLE%</title>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
