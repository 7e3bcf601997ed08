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

/* A phone keeps a covered screen laid out, which preserves its scroll position. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
