import { button, field } from './controls.js';

export async function fillCredentials(page, { email, password }) {
  await button(page, 'Sign in').click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
}
