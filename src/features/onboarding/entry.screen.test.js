import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../tests/support/renderScreen.js';
import { SignInScreen } from '../auth/SignInScreen.js';
import { OnboardingScreen } from './OnboardingScreen.js';

test('sign-in has one button, which opens the form', async () => {
  await renderScreen(SignInScreen);
  fireEvent.press(screen.getByRole('button'));
  fireEvent.changeText(screen.getByLabelText('Email'), 'maya');
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
});

test('a user with no profile gets the form', async () => {
  await renderScreen(OnboardingScreen, { cached: [[['account', 'auth'], null]] });
  expect(screen.getByLabelText('Display name')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'State: Choose' })).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('no signal is never taken for having no profile', async () => {
  await renderScreen(OnboardingScreen);
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Display name')).toBeNull();
});
