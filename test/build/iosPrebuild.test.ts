import fs from 'node:fs';
import path from 'node:path';

import { PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';

import { createTemporaryDirectory, prebuildCopy, readText, removeDirectory } from './project';
import { APP_GROUP } from '../../src/services/widgets/identifiers';

const APP_GROUP_ENTITLEMENT = { 'com.apple.security.application-groups': [APP_GROUP] };

const directory = createTemporaryDirectory();

function readPlist(relativePath: string): Record<string, unknown> {
  return plist.parse(readText(directory, relativePath));
}

function findTarget(name: string) {
  const project = XcodeProject.open(path.join(directory, 'ios/Tawny.xcodeproj/project.pbxproj'));
  return project.rootObject.props.targets
    .filter((target) => PBXNativeTarget.is(target))
    .find((target) => target.props.name === name);
}

beforeAll(() => prebuildCopy(directory, 'ios'));

afterAll(() => removeDirectory(directory));

describe('the app', () => {
  it('is entitled to HealthKit, iCloud and the App Group only', () => {
    expect(readPlist('ios/Tawny/Tawny.entitlements')).toEqual({
      ...APP_GROUP_ENTITLEMENT,
      'com.apple.developer.healthkit': true,
      'com.apple.developer.icloud-container-environment': 'Production',
      'com.apple.developer.icloud-container-identifiers': ['iCloud.app.tawny'],
      'com.apple.developer.icloud-services': ['CloudDocuments'],
      'com.apple.developer.ubiquity-container-identifiers': ['iCloud.app.tawny'],
      'com.apple.developer.ubiquity-kvstore-identifier': '$(TeamIdentifierPrefix)app.tawny',
    });
  });

  it('has usage descriptions for Health and the development launcher only', () => {
    const keys = Object.keys(readPlist('ios/Tawny/Info.plist'));
    expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      // A build phase of expo-dev-launcher strips this one from release builds.
      'NSLocalNetworkUsageDescription',
    ]);
  });

  it.each(['UIBackgroundModes', 'NSUbiquitousContainers', 'UIFileSharingEnabled'])(
    'does not declare %s',
    (key) => {
      expect(readPlist('ios/Tawny/Info.plist')).not.toHaveProperty(key);
    },
  );

  it('depends on the widget extension', () => {
    const dependencies = findTarget('Tawny')?.props.dependencies;
    expect(dependencies?.map(({ props }) => props.target?.props.name)).toEqual(['TawnyWidgets']);
  });
});

describe('the widget extension', () => {
  it('targets iOS 18 and is signed with its entitlements', () => {
    expect(findTarget('TawnyWidgets')?.getDefaultConfiguration().props.buildSettings).toMatchObject(
      {
        CODE_SIGN_ENTITLEMENTS: '.targets/TawnyWidgets/generated.entitlements',
        IPHONEOS_DEPLOYMENT_TARGET: '18.0',
        PRODUCT_BUNDLE_IDENTIFIER: 'app.tawny.widgets',
      },
    );
  });

  it('is entitled to the App Group only', () => {
    expect(readPlist('ios/.targets/TawnyWidgets/generated.entitlements')).toEqual(
      APP_GROUP_ENTITLEMENT,
    );
  });

  it('shares its intents with the app', () => {
    const [group] = findTarget('TawnyWidgets')?.props.fileSystemSynchronizedGroups ?? [];
    const appFiles = group?.props.exceptions?.find(
      ({ props }) => 'target' in props && props.target.props.name === 'Tawny',
    );
    expect(appFiles?.props.membershipExceptions).toContain('_shared/LogIntents.swift');
  });

  it.each(['DMSans-SemiBold.ttf', 'Fraunces-Medium.ttf'])(
    'registers an exact copy of %s',
    (fileName) => {
      const copy = fs.readFileSync(path.join(directory, 'targets/widget', fileName));
      expect(copy.equals(fs.readFileSync(path.join(directory, 'assets/fonts', fileName)))).toBe(
        true,
      );
      expect(readPlist('targets/widget/Info.plist').UIAppFonts).toContain(fileName);
    },
  );
});

it.each(['ios/Tawny', 'targets/widget'])(
  'declares no tracking and the App Group reason in %s',
  (targetDirectory) => {
    expect(readPlist(`${targetDirectory}/PrivacyInfo.xcprivacy`)).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: expect.arrayContaining([
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['1C8F.1']),
        },
      ]),
    });
  },
);
