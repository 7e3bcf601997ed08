// The same rules as the server's `instagramSchema`, so that the form can refuse a handle offline.
const PROFILE_URL_PATTERN =
  /^(?:https?:\/\/)?(?:www\.|m\.)?(?:instagram\.com|instagr\.am)\/(?:_u\/|stories\/)?([^/?#]+)/;
// Up to 30 characters, with periods only between others. A bare host name is not a handle.
const HANDLE_PATTERN = /^(?=.{1,30}$)(?!www\.|instagram\.com$)\w+(\.\w+)*$/;
// First path segments of Instagram URLs that do not identify a profile.
const RESERVED_PATH_PATTERN =
  /^(?:accounts|direct|explore|highlights|p|reels?|s|share|stories|tv)$/;

/** Whether `text` is `@name`, `name` or a profile URL. */
export function isInstagramProfile(text: string): boolean {
  const input = text.toLowerCase();
  const handle = (PROFILE_URL_PATTERN.exec(input)?.[1] ?? input).replace(/^@\s*/, '');
  return HANDLE_PATTERN.test(handle) && !RESERVED_PATH_PATTERN.test(handle);
}
