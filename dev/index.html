<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <link rel="icon" href="data:," />
    <title>Darsxona preview</title>
  </head>
  <body>
    <iframe title="Darsxona" src="/app.html" width="390" height="844"></iframe>
  </body>
</html>
