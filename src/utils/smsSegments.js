/** SMS lengths under 3GPP TS 23.038. A multipart text spends part of each segment on a header. */
const GSM7_LIMITS = { single: 160, multipart: 153 };
const UCS2_LIMITS = { single: 70, multipart: 67 };

const NON_GSM7_CHARACTER =
  /[^\n\r\f -_a-~£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]/;
// These are sent as an escape and a second character.
const GSM7_EXTENSION_CHARACTERS = /[\f^{}\\[~\]|€]/g;

export function requiresUcs2(text) {
  return NON_GSM7_CHARACTER.test(text);
}

export function countSmsSegments(text) {
  const isUcs2 = requiresUcs2(text);
  const limits = isUcs2 ? UCS2_LIMITS : GSM7_LIMITS;
  const escapeCount = isUcs2
    ? 0
    : (text.match(GSM7_EXTENSION_CHARACTERS) ?? []).length;
  const length = text.length + escapeCount;
  return length <= limits.single ? 1 : Math.ceil(length / limits.multipart);
}
