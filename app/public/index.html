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
    <style>
      /* What shows until the scripts have drawn a screen. */
      :root {
        --ground: #f7f4ee;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --ground: #141816;
        }
      }
      #root:not(:has(main, button))::after {
        content: '';
        position: fixed;
        inset: 0;
        background: url(/app/icon.svg) center / 72px no-repeat;
        pointer-events: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
