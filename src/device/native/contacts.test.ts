import AddressBook from 'react-native-contacts';
import { contacts } from './contacts';

jest.mock('react-native-contacts', () => ({ getAllWithoutPhotos: jest.fn() }));

it.each([
  [{ displayName: 'Anna Kim', givenName: 'Anna' }, 'Anna Kim'],
  [{ givenName: 'Anna', familyName: 'Kim' }, 'Anna Kim'],
  [{ givenName: '', company: 'Litsey' }, 'Litsey'],
  [{}, '901234567'],
])('names the contact %j as %s', async (fields, name) => {
  AddressBook.getAllWithoutPhotos.mockResolvedValue([
    { recordID: '1', phoneNumbers: [{ number: '901234567' }], ...fields },
  ]);
  expect(await contacts.list()).toEqual([
    { id: '1', name, phoneNumbers: ['901234567'] },
  ]);
});

it('omits a contact without a phone number', async () => {
  AddressBook.getAllWithoutPhotos.mockResolvedValue([
    { recordID: '1', displayName: 'Anna', phoneNumbers: [] },
  ]);
  expect(await contacts.list()).toEqual([]);
});
