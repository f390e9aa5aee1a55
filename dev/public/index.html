<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Innerleaf</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        --css-interop-darkMode: media;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone draws no focus outline on inputs and no scrollbar gutter, and lets inputs shrink. */
      input,
      textarea {
        min-width: 0;
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
      /* A covered screen keeps its layout on a phone. Without one, FlashList measures each row as 0
         points high and mounts them all. */
      [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
