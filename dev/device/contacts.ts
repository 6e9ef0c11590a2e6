import type { Contacts } from '../../src/device/contacts';

const PHONE_NUMBERS_BY_NAME: Record<string, string[]> = {
  'Akmal Tursunov': ['+998 90 555 01 01'],
  'Barno Yoʻldosheva': ['(91) 555-01-02'],
  'Dilshod aka (9-A ota-ona)': ['998935550103', '+998 71 555 01 04'],
  'Gulnora Saidova': ['94 555 01 05'],
  'Javohir Gʻaniyev': ['+998975550106'],
  'Kamola Ergasheva': ['+998 99 555 01 07'],
  'Oybek Nurmatov': ['+998 88 555 01 08'],
  'Shahzoda Abdurahmonova Baxtiyor qizi': ['+998 33 555 01 09'],
  Taksi: ['1050'],
  'Анна Ким': ['+998 90 555 01 10'],
  'Тимур Валиев': ['+7 916 555 01 11'],
};

export const contacts: Contacts = {
  list: async () =>
    Object.entries(PHONE_NUMBERS_BY_NAME).map(
      ([name, phoneNumbers], index) => ({
        id: String(index + 1),
        name,
        phoneNumbers,
      }),
    ),
};
