<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Deskrover preview</title>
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
        flex-direction: column;
      }
      /* A phone draws no focus ring around a text field. */
      input,
      textarea {
        outline: none;
      }
      /* On a phone, a multiline field grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* On a phone, a covered screen keeps its layout, which a virtualized list relies on. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/main.tsx"></script>
  </body>
</html>
