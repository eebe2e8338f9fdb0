<!doctype html>
<html lang="vi">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#FFFFFF" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#151718" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        /* A toast waits outside the window. Unclipped, it lets the page scroll, and slide back under a finger. */
        position: relative;
        overflow: clip;
      }
      /* Shown until the script has arrived, which takes seconds on a slow connection. */
      #root:empty::before {
        content: 'Errand';
        margin: auto;
        font:
          700 32px system-ui,
          sans-serif;
        color: #ff7f50;
        animation: waiting 0.9s ease-in-out infinite alternate;
      }
      @keyframes waiting {
        to {
          opacity: 0.4;
        }
      }
      @media (prefers-reduced-motion: reduce) {
        #root:empty::before {
          animation: none;
        }
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #151718;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Errand cần JavaScript. Errand needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
