<!doctype html>
<html lang="id">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#0b6e66" />
    <link rel="icon" href="/icon.svg" />
    <title>Cloud HR</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Until the script has come, which on a weak signal takes seconds. */
      #root:empty {
        background: url(/icon.svg) center / 72px no-repeat;
      }
      :focus-visible {
        outline: 2px solid #1a9488;
        outline-offset: -2px;
      }
      /* A filled button is the colour of its outline. */
      :is(a, button):focus-visible {
        box-shadow: inset 0 0 0 4px Canvas;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
