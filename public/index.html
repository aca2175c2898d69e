<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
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
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #303334;
        }
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #8b8e8e transparent;
      }
      /* A line would otherwise end after any syllable, in the middle of a word. */
      html:lang(ko) {
        word-break: keep-all;
      }
      html:lang(ja) {
        word-break: auto-phrase;
        line-break: strict;
      }
      textarea {
        field-sizing: content;
      }
      nav {
        order: 1;
      }
      /* The focus ring is dark and white, so that it shows on any ground in either theme. */
      :where(:focus-visible) {
        border-radius: 12px;
        outline: 2px solid transparent;
        outline-offset: -2px;
        scroll-margin: 88px 24px;
      }
      [tabindex='0']:not([role='group']):focus-visible::after {
        content: '';
        position: absolute;
        inset: 0;
        border: 2px solid #1c1e1f;
        border-radius: inherit;
        box-shadow: inset 0 0 0 2px #fff;
        pointer-events: none;
      }
      :is(input, textarea, select):focus-visible {
        outline-color: #fff;
        box-shadow: 0 0 0 2px #405df0;
      }
      /* A scroll view's ring must stay put, over what scrolls. */
      div:is([role='group'], :not([tabindex])):focus-visible {
        outline-color: #6e86ff;
        > * {
          z-index: -1;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
