@font-face {
  font-family: JetBrainsMono-Regular;
  src: url('../assets/fonts/JetBrainsMono-Regular.ttf');
}
@font-face {
  font-family: JetBrainsMono-Medium;
  src: url('../assets/fonts/JetBrainsMono-Medium.ttf');
}
@font-face {
  font-family: JetBrainsMono-Bold;
  src: url('../assets/fonts/JetBrainsMono-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  background: #0a0a0a;
  color-scheme: dark;
}
#root {
  display: flex;
  flex-direction: column;
  /* On a phone, a double tap selects no text. */
  user-select: none;
}

/* Phones draw their scroll bars over the content. */
#root * {
  scrollbar-width: none;
}

/*
 * As on a phone, a covered screen keeps its layout and cannot take the focus.
 * Under `display: none` a list's rows have no height, so it draws all of them.
 */
#root [aria-hidden='true']:has([role='heading']) {
  display: flex !important;
  content-visibility: hidden;
  z-index: -1;
}
