import { act, renderHook } from '@testing-library/react-native';

import { startRuntime } from '../../dev/testing/startRuntime';
import { RuntimeContext } from '../hooks/useRuntime';
import { useEntityOperation } from './useEntityOperation';
import { useOperations } from './useOperations';

const UPDATE = { endpoint: 'updateMe', args: { meUpdate: {} }, entityId: 'me', title: 'Profile' };

it.each([
  ['another endpoint', () => useOperations('createRoute'), 1],
  ['its endpoint', () => useOperations('updateMe'), 2],
  ['another entity', () => useEntityOperation('route'), 1],
  ['its entity', () => useEntityOperation('me'), 2],
])('renders again only for a matching operation: %s', async (_, useHook, expectedRenderCount) => {
  const { runtime, setOnline } = await startRuntime();
  setOnline(false);
  const useCountedHook = jest.fn(useHook);
  renderHook(useCountedHook, {
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  });

  await act(() => runtime.outbox.enqueue(UPDATE));

  expect(useCountedHook).toHaveBeenCalledTimes(expectedRenderCount);
});
