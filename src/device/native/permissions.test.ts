import { request } from 'react-native-permissions';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

it.each([
  ['granted', true],
  ['limited', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
])('reports the status %s as %s', async (status, expected) => {
  request.mockResolvedValue(status);
  expect(await permissions.request('contacts')).toBe(expected);
});
