/* Removes the browser decoration that a phone does not draw. */
html {
  color-scheme: dark;
  background: #111013;
}

* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}
