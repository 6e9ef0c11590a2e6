import { buildMessage } from '../../../test/api/handlers/chat';
import { joinHistory, mergeMessages, type Message } from './history';

const buildMessages = (sequences: number[]) =>
  sequences.map(sequence => buildMessage({ sequence }));
const getSequences = (messages: Message[]) =>
  messages.map(message => message.sequence);

it('merges repeated and reordered messages into one sorted list', () => {
  const merged = mergeMessages(buildMessages([1, 3]), buildMessages([3, 2]));

  expect(getSequences(merged)).toEqual([1, 2, 3]);
});

it('keeps earlier messages that overlap the latest page', () => {
  const joined = joinHistory(buildMessages([1, 2, 3]), buildMessages([3, 4]));

  expect(getSequences(joined)).toEqual([1, 2, 3, 4]);
});

it('drops earlier messages before a gap', () => {
  const joined = joinHistory(buildMessages([1, 2, 6]), buildMessages([7, 8]));

  expect(getSequences(joined)).toEqual([6, 7, 8]);
});
