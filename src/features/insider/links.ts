const LINK_PATTERN = /^(https?:\/\/[^\s/]|mailto:[^\s@]+@)\S+$/i;

/** Only `https`, `http` and `mailto` links may be stored or opened. */
export function isAllowedLink(link: string): boolean {
  return LINK_PATTERN.test(link);
}
