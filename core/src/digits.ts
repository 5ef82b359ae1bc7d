/** The zero of each digit system that our users' keyboards have, besides ASCII and full-width. */
const ZEROS = ['०', '๐', '٠', '۰'].map((zero) => zero.charCodeAt(0));

/** Folds full-width forms to ASCII, and Devanagari, Thai and Arabic digits to 0–9. */
export function withAsciiDigits(text: string): string {
  return text.normalize('NFKC').replace(/[०-९๐-๙٠-٩۰-۹]/g, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - Math.max(...ZEROS.filter((zero) => zero <= code)));
  });
}
