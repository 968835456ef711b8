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
        /* Chrome 76 to 80 know the preference but not color-scheme, and would write in black. */
        #too-old,
        #first-look,
        #first-look a {
          color: #fff;
        }
      }
      body {
        margin: 0;
      }
      #too-old {
        padding: 0 16px;
        font:
          16px/22px Inter,
          sans-serif;
      }
      /* True from Safari 15 and Chrome 87. Older browsers keep a plain page, with no script needed. */
      @supports (aspect-ratio: 1) or ((inset: 0) and (content-visibility: auto)) {
        .if-too-old {
          display: none;
        }
        /* Each screen scrolls by itself, as on a phone. */
        body {
          overflow: hidden;
        }
        #root {
          display: flex;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Food Delivery.</noscript>
    <div id="too-old" class="if-too-old">
      <p>This browser is too old to order here. Call the restaurant, or use a newer browser.</p>
      <p lang="fil">
        Masyadong luma ang browser na ito para umorder dito. Tumawag sa restaurant, o gumamit ng mas
        bagong browser.
      </p>
    </div>
    <div id="root"></div>
  </body>
</html>
