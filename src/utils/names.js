const HONORIFIC =
  /^(adv|ca|capt|col|dr|er|kumari|miss|mr|mrs|ms|prof|shri|shrimati|smt|sri|डॉ|श्री|श्रीमती)$/i;
const LETTER = /\p{L}/u;

function splitName(name) {
  return name
    .split(/[\s.,]+/)
    .filter(word => LETTER.test(word) && !HONORIFIC.test(word));
}

/** Returns the first word that is not an honorific, initial or number, or ''. */
export function getFirstName(name) {
  const words = splitName(name);
  return words.find(word => word.length > 1) ?? words.join('');
}

/** Returns the first name, or all of `name` if it has none, such as a phone number. */
export function shortenName(name) {
  return getFirstName(name) || name;
}

export function getInitials(name) {
  const [firstLetter = '', ...otherLetters] = splitName(name).map(
    word => word.match(LETTER)[0],
  );
  return (firstLetter + (otherLetters.pop() ?? '')).toUpperCase();
}
