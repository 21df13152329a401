<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #012a20;
      }
      #root {
        display: flex;
        flex: 1;
        height: 100%;
      }
      :where(:focus-visible) {
        outline: 2px solid var(--focus-color);
      }
    </style>
  </head>
  <body>
    <noscript style="color: #ffffff"
      >Zafral needs JavaScript. <span lang="es">Zafral necesita JavaScript.</span></noscript
    >
    <div id="root"></div>
  </body>
</html>
