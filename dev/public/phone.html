<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Chhavi preview</title>
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: #2b2a30;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 48px);
        border: 10px solid #000;
        border-radius: 40px;
        background: #111013;
        box-shadow: 0 24px 80px #0008;
      }
    </style>
  </head>
  <body>
    <iframe title="Chhavi" allow="geolocation; clipboard-write; autoplay"></iframe>
    <script>
      // The fragment is the screen to open: phone.html#/shortlist
      document.querySelector('iframe').src = `${location.origin}/${location.hash.slice(2)}`;
    </script>
  </body>
</html>
