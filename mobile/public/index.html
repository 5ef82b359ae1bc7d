<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: hsl(var(--background));
      }
      #root {
        display: flex;
        max-width: 520px;
        margin: 0 auto;
        box-shadow: 0 0 0 1px hsl(var(--border));
      }
      :lang(ko) {
        word-break: keep-all;
      }
      :lang(ja) {
        word-break: auto-phrase;
        line-break: strict;
      }
      :focus-visible {
        outline: 2px solid hsl(var(--link));
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
