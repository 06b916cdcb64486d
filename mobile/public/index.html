<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Yardline</title>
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
    </style>
  </head>
  <body>
    <noscript>Yardline needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
