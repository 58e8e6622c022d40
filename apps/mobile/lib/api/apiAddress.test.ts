import { apiAddress } from './apiAddress';

afterEach(() => {
  global.__DEV__ = true;
});

test('a release build takes only https', () => {
  process.env.EXPO_PUBLIC_API_URL = 'http://192.168.1.20:4000/';
  expect(apiAddress()).toBe('http://192.168.1.20:4000');
  global.__DEV__ = false;
  expect(apiAddress).toThrow('EXPO_PUBLIC_API_URL');
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.test';
  expect(apiAddress()).toBe('https://api.example.test');
});
