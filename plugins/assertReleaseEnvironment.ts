const RELEASE_PROFILES = ['preview', 'production'];
const URL_VARIABLES = ['EXPO_PUBLIC_API_URL', 'EXPO_PUBLIC_WEB_ACCOUNT_URL'];

function isHttpsUrl(value: string): boolean {
  return URL.canParse(value) && new URL(value).protocol === 'https:';
}

/** Fails an EAS release build that lacks an HTTPS address, because the bundle inlines them. */
export function assertReleaseEnvironment(environment: Record<string, string | undefined>): void {
  const profile = environment.EAS_BUILD_PROFILE;
  if (!profile || !RELEASE_PROFILES.includes(profile)) return;

  const invalidNames = URL_VARIABLES.filter((name) => !isHttpsUrl(environment[name] ?? ''));
  if (invalidNames.length > 0) {
    throw new Error(
      `The ${profile} build profile requires an https:// URL in ${invalidNames.join(' and ')}.`,
    );
  }
}
