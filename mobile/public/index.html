<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html, body, #root { height: 100%; }
      body { overflow: hidden; }
      #root { display: flex; flex: 1; }
      /* The header's blue, until the app draws. */
      #root:empty { height: 50px; background: #0d63c9; }
    </style>
  </head>
  <body>
    <noscript>Shared Loan Rental needs JavaScript. Shared Loan Rental a besoin de JavaScript.</noscript>
    <main id="root"></main>
  </body>
</html>
