import createAppConfig from '../app.config';

function createReleaseConfig(apiUrl) {
  jest.replaceProperty(process.env, 'NODE_ENV', 'production');
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  return createAppConfig();
}

afterEach(() => jest.restoreAllMocks());

test('a release build rejects an API address without HTTPS', () => {
  expect(() => createReleaseConfig('http://rallyline.example')).toThrow('https://');
});

test('links to the API host open the app', () => {
  const {ios, android} = createReleaseConfig('https://rallyline.example');

  expect(ios.associatedDomains).toEqual(['applinks:rallyline.example']);
  expect(android.intentFilters[0].data).toContainEqual({
    scheme: 'https',
    host: 'rallyline.example',
    pathPrefix: '/team/',
  });
});
