<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#FFFFFF" />
    <meta name="robots" content="noindex" />
    <title>Oranota</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.json" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f5f6f8;
      }
      #root {
        display: flex;
      }
      /* It has no words, as the language is not known yet. */
      #splash {
        position: fixed;
        inset: 0;
        background: url("/icon.svg") center / 96px no-repeat;
      }
      @media (prefers-reduced-motion: no-preference) {
        #splash {
          animation: breathe 0.9s ease-in-out infinite alternate;
        }
      }
      @keyframes breathe {
        to {
          opacity: 0.5;
        }
      }
      noscript p {
        font: 16px system-ui;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <noscript>
      <p lang="de">Oranota benötigt JavaScript.</p>
      <p lang="en">Oranota needs JavaScript.</p>
      <p lang="fr">Oranota a besoin de JavaScript.</p>
      <p lang="it">Oranota richiede JavaScript.</p>
      <p lang="es">Oranota necesita JavaScript.</p>
      <p lang="pl">Oranota wymaga obsługi JavaScriptu.</p>
    </noscript>
    <div id="splash"></div>
    <div id="root"></div>
  </body>
</html>
