// The full metadata accepts the same numbers as the server. The default checks little but length.
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

/** Returns the number in E.164 form, or null if it is invalid. Without a country code it is Uzbek. */
export function normalizePhone(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text, 'UZ');
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
