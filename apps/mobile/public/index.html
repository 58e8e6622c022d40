<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0A0A0A" />
    <meta
      name="description"
      content="Savings goals and money lessons for kids and their parents."
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #0a0a0a;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      noscript {
        color: #fff;
        font: 16px sans-serif;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #868686 transparent;
      }
      /* A green with a contrast of 3 or more on both themes. */
      :where(:focus-visible) {
        outline: 2px solid #12934f;
        outline-offset: 2px;
      }
    </style>
  </head>
  <body>
    <noscript>Kids Savings Goal needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
