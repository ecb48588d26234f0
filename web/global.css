@font-face {
  font-family: NotoSerifSC-Regular;
  src: url('../src/db/generated/fonts/NotoSerifSC-Regular.woff2');
  font-display: swap;
}

@font-face {
  font-family: NotoSerifSC-Bold;
  src: url('../src/db/generated/fonts/NotoSerifSC-Bold.woff2');
  font-display: swap;
}

/* These colours repeat the theme's, for the moment before the app has drawn. */
:root {
  color-scheme: light dark;
  --background: #f7f4ee;
  --accent: #a3281e;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #15130f;
    --accent: #f0917f;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: var(--background);
  -webkit-tap-highlight-color: transparent;
  /* By default an underline cuts through the feet of Chinese characters. */
  text-underline-offset: 0.3em;
}

#root {
  display: flex;
}

/* The app keeps the reader's place itself, as it must on a phone. */
* {
  overflow-anchor: none;
}

/* A screen. Contained, so that a change inside lays out nothing around it. */
[data-scene] {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  contain: strict;
}

/* The second spares restyling it, in browsers that know the property. */
[data-covered] {
  visibility: hidden;
  content-visibility: hidden;
}

/* Otherwise Chromium gives a thumb's drag that begins sideways to the window, and nothing scrolls. */
@media (pointer: coarse) {
  main * {
    overscroll-behavior-x: contain;
  }
}

/* Clear of a pinned heading. */
[data-row]:focus {
  scroll-margin-top: 3rem;
}

/* As on phones, a field of several lines grows with its text. */
textarea {
  field-sizing: content;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

/* A field's box shows its focus, and a heading takes focus only to start the reading order. */
input:focus-visible,
textarea:focus-visible,
h1:focus-visible,
[aria-modal] [tabindex='-1']:focus-visible {
  outline: none;
}
