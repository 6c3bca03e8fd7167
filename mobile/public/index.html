<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--page);
      }
      #root {
        display: flex;
      }
      /* The splash: a first visit on a weak link waits some seconds for the code. */
      #root:empty {
        background: url("/favicon.svg") center / 72px no-repeat;
      }
      html :focus-visible {
        outline: 2px solid var(--ink);
        outline-offset: -2px;
      }
      /* The router takes a covered screen out of the layout, which would lose a list's place. */
      [aria-hidden="true"][style*="display: none"]:has([data-testid^="results-"]) {
        display: flex !important;
        content-visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>Activa JavaScript para continuar. Turn on JavaScript to continue.</noscript>
    <div id="root"></div>
  </body>
</html>
