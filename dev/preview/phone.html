<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Fieldstride</title>
  </head>
  <body>
    <div id="app"></div>
    <div id="system"></div>
    <script type="module" src="/phone/main.jsx"></script>
  </body>
</html>
