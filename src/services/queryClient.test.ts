import { createFakeDevice } from '../../test/device';
import {
  persistQueryChanges,
  queryClient,
  restoreQueries,
} from './queryClient';
import { configureStorage } from './storage';

let setItem;
let stopPersisting;

function fetchTitles(titles) {
  return queryClient.fetchQuery({
    queryKey: ['titles'],
    queryFn: async () => titles,
    staleTime: 0,
    meta: { persist: true },
  });
}

beforeEach(async () => {
  const { storage } = createFakeDevice();
  setItem = jest.spyOn(storage, 'setItem');
  configureStorage(storage);
  queryClient.clear();
  stopPersisting = persistQueryChanges();
  await fetchTitles(['Algebra']);
  setItem.mockClear();
});

afterEach(() => stopPersisting());

it('stores a changed response', async () => {
  await fetchTitles(['Fizika']);

  expect(setItem).toHaveBeenCalledWith(
    expect.any(String),
    expect.stringContaining('Fizika'),
  );
});

it('does not store an equal response again', async () => {
  await fetchTitles(['Algebra']);

  expect(setItem).not.toHaveBeenCalled();
});

it('does not store a response that equals the restored one', async () => {
  stopPersisting();
  queryClient.clear();
  await restoreQueries();
  stopPersisting = persistQueryChanges();

  await fetchTitles(['Algebra']);

  expect(setItem).not.toHaveBeenCalled();
});
