import { buildInviteMessage } from './inviteMessage';

const LINK = 'https://api.test/join/K7M2XQ9P';

it.each([
  ['Kod: {code}', 'Kod: K7M2XQ9P'],
  ['{code} и ещё раз {code}', 'K7M2XQ9P и ещё раз K7M2XQ9P'],
  ['{narx} {{code}} {} $& {Code}', '{narx} {K7M2XQ9P} {} $& {Code}'],
])('turns %j into %j and the link', (body, expectedText) => {
  expect(buildInviteMessage(body, 'K7M2XQ9P', 'https://api.test')).toBe(
    `${expectedText}\n${LINK}`,
  );
});
