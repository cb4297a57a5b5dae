<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#021526" />
    <title>Restaurant POS</title>
    <link rel="icon" href="./icon.svg" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      @import './page.css';
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use the till.</noscript>
    <p id="too-old">
      This browser is too old for the till. Update it, or the device, to Safari
      15.4 or Chrome 99 at least.
    </p>
    <div id="root"></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
