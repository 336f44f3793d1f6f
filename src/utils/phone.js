import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

/** Formats an E.164 number as "+91 98765 43210". Other text is returned unchanged. */
export function formatPhone(phone) {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
