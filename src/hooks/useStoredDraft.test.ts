import { renderHook, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../../test/device';
import { configureStorage } from '../services/storage';
import { useToast } from '../store/toast';
import { useStoredDraft } from './useStoredDraft';

it('tells the teacher when a draft cannot be stored', async () => {
  configureStorage({
    ...createFakeDevice().storage,
    setItem: () => Promise.reject(new Error('The disk is full.')),
  });
  const { result } = renderHook(() => useStoredDraft('lesson'));

  result.current.saveDraft({ title: 'Parabola' });

  await waitFor(() =>
    expect(useToast.getState().message?.text).toMatch(
      /Qoralama telefonda saqlanmadi/,
    ),
  );
});
