<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0F4C81" />
    <title>Coffee Cart</title>
    <link rel="icon" href="/app/icon.svg" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <link rel="manifest" href="/app/manifest.json" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: #0f4c81 url('/app/icon.svg') center / 128px no-repeat;
      }
      /* A text field's frame draws its own ring. */
      :focus-visible:where(:not(input, textarea, main)) {
        outline: 2px solid #3b82f6;
        outline-offset: -2px;
      }
      main {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      svg {
        flex-shrink: 0;
      }
      select {
        appearance: none;
      }
    </style>
  </head>
  <body>
    <noscript>Coffee Cart needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
