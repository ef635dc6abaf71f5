import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { page, renderApp } from '../../../test/render-app';
import { press } from '../../../test/user';

const show = (contact: object) =>
  renderApp('vendors', {
    replies: {
      'GET /vendors': page([{ id: 'v', name: 'Dairy', ...contact }]),
    },
  });

test.each([
  ['+44 (0)20 7946 0000 ext. 12', 'tel:+442079460000,12'],
  ['(0)20 7946 0000', 'tel:02079460000'],
])('%s is dialled as %s', async (phone, link) => {
  await show({ phone });
  await press('Call Dairy');
  expect(Linking.openURL).toHaveBeenLastCalledWith(link);
});

test('an address adds no header, and a missing mail app is said', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No app'));
  await show({ email: 'a?cc=b@example.com' });
  await press('E-mail Dairy');
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'mailto:a%3Fcc%3Db@example.com',
  );
  expect(await screen.findByText(/^No mail app/)).toBeOnTheScreen();
});
