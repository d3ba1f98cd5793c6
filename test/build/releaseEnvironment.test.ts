import { runExpo } from './project';
import easConfig from '../../eas.json';
import { assertReleaseEnvironment } from '../../plugins/assertReleaseEnvironment';

const ADDRESSES = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_WEB_ACCOUNT_URL: 'https://example.com/account',
};

const releaseProfiles = Object.entries(easConfig.build)
  .filter(([, profile]) => !('developmentClient' in profile))
  .map(([name]) => name);

describe.each(releaseProfiles)('the %s profile', (profile) => {
  const environment = { ...ADDRESSES, EAS_BUILD_PROFILE: profile };

  it('accepts HTTPS addresses', () => {
    expect(() => assertReleaseEnvironment(environment)).not.toThrow();
  });

  describe.each(Object.keys(ADDRESSES))('%s', (name) => {
    it.each([undefined, '', 'https://', 'example.com', 'http://example.com'])(
      'is named when it is %j',
      (value) => {
        expect(() => assertReleaseEnvironment({ ...environment, [name]: value })).toThrow(name);
      },
    );
  });
});

it.each([undefined, 'development'])('needs no address when the profile is %s', (profile) => {
  expect(() => assertReleaseEnvironment({ EAS_BUILD_PROFILE: profile })).not.toThrow();
});

it('fails a release build when Expo reads the app config', () => {
  const env = { ...ADDRESSES, EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_API_URL: '' };
  expect(() => runExpo(['config'], { env })).toThrow('https:// URL in EXPO_PUBLIC_API_URL');
});
