<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      /* A first visit on a slow network waits seconds for the script, and should not look dead meanwhile. */
      #root:empty::after {
        content: '';
        margin: auto;
        padding: 14px;
        border: 4px solid #ff9900;
        border-top-color: transparent;
        border-radius: 50%;
      }
      @media (prefers-reduced-motion: no-preference) {
        #root:empty::after {
          animation: turn 1s linear infinite;
        }
      }
      @keyframes turn {
        to {
          rotate: 1turn;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. Bu uygulama JavaScript gerektirir.</noscript>
    <main id="root"></main>
  </body>
</html>
