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

/* A multiline input on a phone grows with its text. */
textarea {
  field-sizing: content;
}
