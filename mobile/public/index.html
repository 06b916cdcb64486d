<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Yardline</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icons/180.png" />
    <meta name="apple-mobile-web-app-status-bar-style" content="black" />
    <style>
      /* Dark before the script has loaded, and in the browser's own scroll bars and pickers. */
      html {
        color-scheme: dark;
        background: #14181f;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #splash:not([hidden]) {
        position: fixed;
        inset: 0;
        display: grid;
        place-content: center;
        justify-items: center;
        gap: 8px;
        color: #f8f8f8;
        font:
          700 24px system-ui,
          sans-serif;
      }
      @media (prefers-reduced-motion: no-preference) {
        #splash .road {
          animation: drive 1.2s linear infinite;
        }
      }
      @keyframes drive {
        to {
          stroke-dashoffset: 164;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Yardline needs JavaScript.</noscript>
    <div id="root"></div>
    <!-- Shows until the scripts have loaded. It is assets/mark.svg, written out so that it needs no request. -->
    <div id="splash" role="progressbar" aria-label="Loading Yardline">
      <svg width="88" height="88" viewBox="0 0 512 512">
        <path
          fill="#A370F7"
          fill-rule="evenodd"
          d="M168 88h176c22 0 38 12 45 32l26 76h29a18 18 0 0 1 0 36h-6c6 10 10 22 10 36v84a20 20 0 0 1-20 20h-32a20 20 0 0 1-20-20v-16H136v16a20 20 0 0 1-20 20H84a20 20 0 0 1-20-20v-84c0-14 4-26 10-36h-6a18 18 0 0 1 0-36h29l26-76c7-20 23-32 45-32zm4 34c-8 0-13 4-16 11l-22 67h244l-22-67c-3-7-8-11-16-11zM118 246a18 18 0 0 0 0 36h40a18 18 0 0 0 0-36zm236 0a18 18 0 0 0 0 36h40a18 18 0 0 0 0-36z"
        />
        <path
          class="road"
          stroke="#F8F8F8"
          stroke-width="24"
          stroke-linecap="round"
          stroke-dasharray="96 68"
          d="M44 416h424"
        />
      </svg>
      Yardline
    </div>
  </body>
</html>
