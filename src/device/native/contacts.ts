import AddressBook from 'react-native-contacts';
import type { Contacts } from '../contacts';

export const contacts: Contacts = {
  async list() {
    const records = await AddressBook.getAllWithoutPhotos();
    return records.flatMap(record => {
      const phoneNumbers = record.phoneNumbers.map(({ number }) => number);
      const [firstNumber] = phoneNumbers;
      if (!firstNumber) {
        return [];
      }
      // iOS supplies no displayName.
      const name =
        record.displayName ||
        [record.givenName, record.familyName].filter(Boolean).join(' ') ||
        record.company ||
        firstNumber;
      return { id: record.recordID, name, phoneNumbers };
    });
  },
};
