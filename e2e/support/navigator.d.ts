interface Navigator {
  /** Chromium's Network Information API, which TypeScript's DOM library omits. */
  readonly connection: EventTarget;
}
