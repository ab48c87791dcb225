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
      [aria-invalid='true']:focus-visible {
        outline-color: #d9534a;
      }
      [tabindex='-1']:focus-visible {
        outline: none;
      }
      /* A field that is scrolled to brings its label and its message along. */
      [aria-invalid] {
        scroll-margin: 40px 0;
      }
      textarea {
        field-sizing: content;
        max-height: 40vh;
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
