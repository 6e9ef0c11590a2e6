import type { Contact } from '../device/contacts';
import { normalizePhone } from './phone';
import { matchesQuery } from './text';

const MAX_NAME_LENGTH = 200;

export interface SmsRecipient {
  name: string;
  /** In E.164 form. */
  phone: string;
}

/** Returns each distinct valid number of `contacts`. */
export function listSmsRecipients(contacts: Contact[]): SmsRecipient[] {
  const recipientsByPhone = new Map<string, SmsRecipient>();
  for (const contact of contacts) {
    const name = [...contact.name.trim()].slice(0, MAX_NAME_LENGTH).join('');
    for (const text of contact.phoneNumbers) {
      const phone = normalizePhone(text);
      if (phone && !recipientsByPhone.get(phone)?.name) {
        recipientsByPhone.set(phone, { name, phone });
      }
    }
  }
  return [...recipientsByPhone.values()];
}

/** Matches the words of `query` against the name, or its digits against the number. */
export function matchesPerson(
  person: { name: string; phone?: string },
  query: string,
): boolean {
  const compactQuery = query.replace(/[\s()-]/g, '');
  return (
    matchesQuery(person.name, query) ||
    Boolean(person.phone?.includes(compactQuery))
  );
}
