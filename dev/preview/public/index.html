<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Stoopside preview</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #dfe7e2;
      }
      #root {
        display: flex;
        height: 100%;
        max-width: 430px;
        margin: auto;
        overflow: hidden;
      }
      /* A phone draws neither a focus ring nor a permanent scroll bar. */
      input,
      textarea {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
