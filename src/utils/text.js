const INVISIBLE_CHARACTERS =
  /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const INDIC_DIGITS = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;

/** Returns typed or pasted `text` with ASCII digits and no invisible characters. */
export function normalizeTypedText(text) {
  return (
    text
      .normalize('NFKC')
      .replace(INVISIBLE_CHARACTERS, '')
      // In every Indic script, the code point of zero ends in hexadecimal 6.
      .replace(INDIC_DIGITS, digit => (digit.codePointAt(0) % 16) - 6)
      .trim()
  );
}

/** Counts as the server does: code points of the trimmed text, after CRLF becomes LF. */
export function countCharacters(text) {
  return Array.from(text.replace(/\r\n/g, '\n').trim()).length;
}

/** Groups digits the Indian way: 1,00,000. */
export function formatNumber(value) {
  return String(value).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
