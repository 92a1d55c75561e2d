/** Users and articles supply URLs, which must not reach another app's private scheme. */
export function isAllowedUrl(url: string): boolean {
  return /^(https?|mailto|tel):/i.test(url);
}
