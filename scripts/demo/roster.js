const AUSTIN = { city: 'Austin', state: 'TX', country: 'US' };
const sharing = (lat, lng) => ({ ...AUSTIN, position: { lat, lng } });

/** Made-up players. The first two are the demo sign-ins. */
export const ROSTER = Object.entries({
  'Allie Oop': sharing(30.27, -97.74),
  'Buzz Beater': sharing(30.3, -97.7),
  'Sky Hook': sharing(30.22, -97.79),
  'Cross Ovér': sharing(30.38, -97.72),
  'T.J. Tipoff': sharing(30.25, -97.62),
  'Fay Daway': AUSTIN,
  'Rim Shaker': { city: 'Houston', state: 'TX', country: 'US' },
  'Dee Fence': { city: 'Chicago', state: 'IL', country: 'US' },
  'Euro Stepán': { city: 'Toronto', state: 'ON', country: 'CA' },
}).map(([displayName, home]) => ({
  signIn: {
    email: `${displayName.replace(/\.| .*/g, '').toLowerCase()}@example.test`,
    password: 'fast-break',
  },
  profile: { displayName, ...home },
}));
