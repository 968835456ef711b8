<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#fbf7f1" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#15110e" media="(prefers-color-scheme: dark)" />
    <meta name="description" content="Order from the restaurants in your town." />
    <title>Food Delivery</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="icon" href="/app/icons/favicon.png" />
    <link rel="apple-touch-icon" href="/app/icons/icon-192.png" />
    <style>
      @font-face {
        font-family: Inter;
        font-weight: 400;
        font-display: swap;
        src: url(/app/fonts/inter-400.woff2);
      }
      @font-face {
        font-family: Inter;
        font-weight: 600;
        font-display: swap;
        src: url(/app/fonts/inter-600.woff2);
      }
      @font-face {
        font-family: Inter;
        font-weight: 800;
        font-display: swap;
        src: url(/app/fonts/inter-800.woff2);
      }
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #fbf7f1;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #15110e;
        }
      }
      /* Each screen scrolls by itself, as on a phone. */
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Food Delivery.</noscript>
    <div id="root"></div>
  </body>
</html>
