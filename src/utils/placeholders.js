/** Mirrors server/saakh/templates/placeholders.py, so that Compose can check and preview offline. */
import { getFirstName } from './names';
import { countCharacters } from './text';

export const LINK = '{link}';
export const FIRST_NAME = '{first_name}';
export const MAX_BODY_LENGTH = 480;

const PLACEHOLDER = /(\{link\}|\{first_name\})/;
const LINK_BEFORE_WORD = /\{link\}(?=[\p{L}\p{N}_{])/gu;
const NAME_AT_LINE_START = /^\{first_name\}[ ,.:!-]*(.?)/gm;
const NAME_WITH_SEPARATOR =
  /,? *\{first_name\}(?=[,.!?।]|$)| ?\{first_name\}/gm;

export function splitAtPlaceholders(body) {
  return body
    .split(PLACEHOLDER)
    .map(text => ({ text, isPlaceholder: PLACEHOLDER.test(text) }));
}

function removeNamePlaceholder(body) {
  return body
    .replace(NAME_AT_LINE_START, (match, nextCharacter) =>
      nextCharacter.toUpperCase(),
    )
    .replace(NAME_WITH_SEPARATOR, '');
}

export function fillPlaceholders(body, recipientName, link) {
  const firstName = getFirstName(recipientName);
  return (firstName ? body : removeNamePlaceholder(body))
    .trim()
    .replace(LINK_BEFORE_WORD, `${LINK} `)
    .replaceAll(LINK, () => link)
    .replaceAll(FIRST_NAME, () => firstName);
}

/** Replaces the selected range with `placeholder`, spaced from any word that it would touch. */
export function insertPlaceholder(body, placeholder, { start, end }) {
  const before = body.slice(0, start);
  const after = body.slice(end);
  const leadingSpace = /\S$/.test(before) ? ' ' : '';
  const trailingSpace = /^[^\s,.!?।]/.test(after) ? ' ' : '';
  return before + leadingSpace + placeholder + trailingSpace + after;
}

/** Returns the reason why the server would refuse `body`, or undefined. */
export function findBodyError(body) {
  const characterCount = countCharacters(body);
  if (characterCount > MAX_BODY_LENGTH) {
    return `Use at most ${MAX_BODY_LENGTH} characters. This has ${characterCount}.`;
  }
  if (!body.includes(LINK)) {
    return `Add ${LINK} to the message, so that they can open your form.`;
  }
}
