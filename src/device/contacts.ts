export interface Contact {
  id: string;
  name: string;
  /** As stored in the address book, in any format. */
  phoneNumbers: string[];
}

export interface Contacts {
  /** Lists the contacts that have a phone number. The caller requests the permission first. */
  list(): Promise<Contact[]>;
}
