import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { createTestContext } from '../../../dev/testing/createTestContext';
import { addExpense } from '../../../dev/testing/ledgerBuilders';
import { LocaleProvider } from '../../i18n/LocaleProvider';
import { createStore } from '../../store/createStore';
import { SwipeToDeleteRow } from './SwipeToDeleteRow';

test('a screen reader deletes an entry with the Delete action', async () => {
  const context = await createTestContext();
  const { settings } = context;
  const transaction = await addExpense(context, { note: 'Coffee' });
  const onDelete = jest.fn().mockResolvedValue(true);
  jest.useFakeTimers();
  await render(
    <GestureHandlerRootView>
      <Provider store={createStore(context, { settings })}>
        <LocaleProvider settings={settings} today={transaction.date}>
          <SwipeToDeleteRow transaction={transaction} onDelete={onDelete} />
        </LocaleProvider>
      </Provider>
    </GestureHandlerRootView>,
  );
  const row = await screen.findByRole('button', { name: /Coffee/ });

  await fireEvent(row, 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });

  expect(row).toHaveProp('accessibilityActions', [
    { name: 'delete', label: 'Delete' },
  ]);
  expect(onDelete).toHaveBeenCalledWith(transaction);
});
