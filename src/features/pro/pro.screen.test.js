import { DAY } from '@basketball/functions/domain/time.js';
import { act, screen } from '@testing-library/react-native';
import { ME, renderScreen } from '../../../tests/support/renderScreen.js';
import { queryClient } from '../../lib/queryClient.js';
import { AdSlot } from './AdSlot.js';
import { PaywallScreen } from './PaywallScreen.js';

const STATUS = [['proStatus', ME.id], { isPro: true, expiresAt: Date.now() + 300 * DAY }];

test('offline, the plans show and buying is disabled with a notice', async () => {
  await renderScreen(PaywallScreen);
  expect(await screen.findByText('$39.99 a year')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  expect(screen.getByText('Buying and restoring need a connection.')).toBeOnTheScreen();
});

test('a subscriber sees when Pro ends, and nothing to buy', async () => {
  await renderScreen(PaywallScreen, { cached: [STATUS] });
  expect(screen.getByText(/^Runs until/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('the ad returns once Pro has gone unchecked for more than seven days', async () => {
  await renderScreen(AdSlot);
  const checked = (days) =>
    act(async () => queryClient.setQueryData(...STATUS, { updatedAt: Date.now() - days * DAY }));
  await checked(6);
  expect(screen.queryByText('Advertisement')).toBeNull();
  await checked(8);
  expect(screen.getByText('Advertisement')).toBeOnTheScreen();
});
