<!doctype html>
<html lang="uz">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./app.css" />
    <title>Darsxona</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./device/airplaneMode.ts"></script>
    <script type="module" src="./app.tsx"></script>
  </body>
</html>
