<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Dressage judging, results and club websites for Australian equestrian clubs." />
    <meta name="theme-color" content="#047857" />
    <title>Equestrian</title>
    <link rel="icon" href="/icons/favicon.png" />
    <link rel="apple-touch-icon" href="/icons/apple-touch.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: light dark;
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid var(--focus-ring);
        outline-offset: -2px;
      }
      /* A text field's box shows the focus. */
      [aria-invalid]:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Equestrian needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
