import { renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createTestContext } from '../../dev/testing/createTestContext';
import { saveManualRate } from '../operations/rates';
import { createStore } from './createStore';
import { useRates } from './useRates';

test('gives the cached rate at once, and then the rate from the server', async () => {
  const context = await createTestContext();
  await saveManualRate(context, {
    currency: 'USD',
    date: '2026-12-01',
    rate: '0.8',
  });
  context.services.api.setRate({ base: 'USD', quote: 'EUR', rate: 0.9 });
  const resumeResponses = context.services.api.pauseResponses();
  jest.useFakeTimers();
  const store = createStore(context, { settings: context.settings });

  const { result } = await renderHook(() => useRates(['USD'], '2026-12-25'), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  await waitFor(() =>
    expect(result.current).toMatchObject({
      rates: { USD: { rateUsed: '0.8' } },
      isRefreshing: true,
    }),
  );

  resumeResponses();
  await waitFor(() =>
    expect(result.current).toMatchObject({
      rates: { USD: { rateUsed: '0.9' } },
      isRefreshing: false,
    }),
  );
});
