<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Glassoff</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }

      #root {
        display: flex;
      }

      /* A phone draws neither scroll gutters nor a focus ring around text. */
      * {
        scrollbar-width: none;
      }

      input,
      textarea {
        outline: none;
      }

      /* SafeAreaProvider measures this element, so it reports a phone's insets. */
      body > div[style*='safe-area-inset-top'] {
        padding: 47px 0 34px !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="%BUNDLE_PATH%"></script>
  </body>
</html>
