<!doctype html>
<!-- translate="no": a browser's page translation would send the journal away. -->
<html lang="en" translate="no">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: Canvas;
      }
      h1:focus {
        outline: none;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      textarea {
        field-sizing: content;
      }
      /* Keeps a focused field clear of the pinned hot thought. */
      textarea,
      input {
        scroll-margin: 64px 0 8px;
      }
      input[type="range"] {
        appearance: none;
        width: 100%;
        height: 44px;
        margin: 0;
        background: none;
        cursor: pointer;
        touch-action: pan-y;
      }
      input[type="range"]::-webkit-slider-runnable-track {
        height: 6px;
        border-radius: 3px;
        background: var(--track);
      }
      input[type="range"]::-moz-range-track {
        height: 6px;
        border-radius: 3px;
        background: var(--track);
      }
      input[type="range"]::-webkit-slider-thumb {
        appearance: none;
        width: 26px;
        height: 26px;
        margin-top: -10px;
        border: 2px solid var(--rim);
        border-radius: 50%;
        background: var(--thumb);
      }
      input[type="range"]::-moz-range-thumb {
        width: 22px;
        height: 22px;
        border: 2px solid var(--rim);
        border-radius: 50%;
        background: var(--thumb);
      }
    </style>
  </head>
  <body>
    <noscript>CBT Journaling needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
