/**
 * Text that a spreadsheet would not keep as it is: a formula, a number with leading zeros or
 * twelve or more digits, an exponent, or a short date or time. An export prefixes an apostrophe.
 * Leading apostrophes are part of the pattern, which makes the prefix reversible.
 */
export const ESCAPED_TEXT_PATTERN =
    /^'*(?:\s*[=+\-@＝＋－＠]|[\t\r]|(?:0\d+|\d{12,}|\d+[eE]\d+|\d{1,2}[-/:]\d+)$)/;

export const unescapeText = (text: string): string =>
    text.startsWith("'") && ESCAPED_TEXT_PATTERN.test(text) ? text.slice(1) : text;
