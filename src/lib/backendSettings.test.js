import { backendSettings } from './backendSettings.js';

test('a release build gets its project and no emulators', () => {
  expect(backendSettings({ firebaseConfig: '{"projectId":"hoops"}' })).toEqual({
    config: { projectId: 'hoops' },
  });
});

test('a build with no settings names the missing one', () => {
  expect(() => backendSettings({})).toThrow('EXPO_PUBLIC_FIREBASE_CONFIG');
});

test('a local run never reaches a real project', () => {
  const settings = { firebaseConfig: '{"projectId":"hoops"}', emulators: '{"auth":9099}' };
  expect(backendSettings(settings).config.projectId).toBe('demo-basketball');
});
