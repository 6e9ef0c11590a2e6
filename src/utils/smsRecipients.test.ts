import { listSmsRecipients, matchesPerson } from './smsRecipients';

const PHONE = '+998905550101';

function listPhones(...phoneNumbers: string[]) {
  return listSmsRecipients([{ id: '1', name: 'Akmal', phoneNumbers }]).map(
    ({ phone }) => phone,
  );
}

it.each([
  '+998 90 555 01 01',
  '(90) 555-01-01',
  '998905550101',
  '\u202A+998 90 555‑01‑01\u202C',
])('reads the stored number %j', text => {
  expect(listPhones(text)).toEqual([PHONE]);
});

it.each(['1050', '*100#', '', '+7 123 555 01 11'])(
  'skips %j, which is not a subscriber',
  text => {
    expect(listPhones(text)).toEqual([]);
  },
);

it('lists a number that is stored twice once', () => {
  expect(listPhones('90 555 01 01', PHONE)).toEqual([PHONE]);
});

it.each([
  ["g'aniyev", true],
  ['90 555-01', true],
  ['Madina', false],
  ['91 555', false],
])('matches the search %j: %s', (query, isExpected) => {
  expect(matchesPerson({ name: 'Javohir Gʻaniyev', phone: PHONE }, query)).toBe(
    isExpected,
  );
});
