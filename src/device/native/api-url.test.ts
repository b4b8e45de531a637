import Constants from 'expo-constants';

import { getApiUrl } from './api-url';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

test('a development build finds the API on the computer that serves its bundle', () => {
  Object.assign(Constants, {
    expoConfig: { hostUri: 'laptop.example:8081', extra: { developmentApiPort: '8000' } },
  });

  expect(getApiUrl()).toBe('http://laptop.example:8000');
});

test('a configured address takes precedence', () => {
  Object.assign(Constants, {
    expoConfig: { hostUri: 'laptop.example:8081', extra: { apiUrl: 'https://api.example.com' } },
  });

  expect(getApiUrl()).toBe('https://api.example.com');
});
