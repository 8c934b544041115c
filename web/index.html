<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
    <meta name="referrer" content="no-referrer">
    <meta name="theme-color" content="#0B2A42">
    <title>Boat Tracker</title>
    <link rel="icon" href="../assets/icon.svg" type="image/svg+xml">
    <link rel="stylesheet" href="./page.css">
  </head>
  <body>
    <noscript>Boat Tracker needs JavaScript to draw the chart.</noscript>
    <div id="root"></div>
    <script type="module" src="./main.jsx"></script>
  </body>
</html>
