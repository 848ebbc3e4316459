<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#1E40AF" />
    <link rel="icon" type="image/svg+xml" href="/favicon.svg" />
    <title>Polo Timer</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #1e40af;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Polo Timer needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
