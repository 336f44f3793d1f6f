import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { normalizeTypedText } from './text';

const DEFAULT_REGION = 'IN';
const SEPARATORS = /[\s().-]/g;
const INDIAN_NUMBER_FORM = /^(?:\+91|91|0)?([1-9]\d{9})$/;
const SMS_NUMBER_TYPES = ['MOBILE', 'FIXED_LINE_OR_MOBILE'];
// The 1600 series is for banks' service calls, although libphonenumber types it as mobile.
const SERVICE_SERIES_PREFIX = '+911600';

/** Returns `text` in E.164, or null unless it has the form of exactly one number. */
export function normalizePhone(text) {
  // Most of an address book has this form, and the full parser is too slow for 5,000 contacts.
  const match = INDIAN_NUMBER_FORM.exec(text.replace(SEPARATORS, ''));
  if (match) {
    return `+91${match[1]}`;
  }
  const number = parsePhoneNumberFromString(
    normalizeTypedText(text),
    DEFAULT_REGION,
  );
  return number?.isValid() ? number.number : null;
}

/** @returns {'invalid_number' | 'not_mobile' | null} Why a text to the E.164 `phone` would fail. */
export function findSmsFailureReason(phone) {
  const numberType = parsePhoneNumberFromString(phone)?.getType();
  if (!numberType) {
    return 'invalid_number';
  }
  const isMobile =
    SMS_NUMBER_TYPES.includes(numberType) &&
    !phone.startsWith(SERVICE_SERIES_PREFIX);
  return isMobile ? null : 'not_mobile';
}

/** Formats an E.164 number as "+91 98765 43210". Other text is returned unchanged. */
export function formatPhone(phone) {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
