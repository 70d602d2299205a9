<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <link rel="icon" href="data:," />
    <title>Fieldstride preview</title>
  </head>
  <body>
    <div id="panel"></div>
    <script type="module" src="/panel/main.jsx"></script>
  </body>
</html>
