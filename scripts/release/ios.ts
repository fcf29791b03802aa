import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

import { mismatches } from './verdict';

// Keys that only describe the bundle and its window. Any other, such as a usage description, fails the check.
const INFO_KEYS = [
  'CADisableMinimumFrameDurationOnPhone',
  'ITSAppUsesNonExemptEncryption',
  'LSMinimumSystemVersion',
  'LSRequiresIPhoneOS',
  'NSAppTransportSecurity',
  'RCTMetroPort',
  'RCTRootViewBackgroundColor',
  'UILaunchStoryboardName',
  'UIRequiredDeviceCapabilities',
  'UIRequiresFullScreen',
  'UIStatusBarStyle',
  'UISupportedInterfaceOrientations',
  'UIUserInterfaceStyle',
  'UIViewControllerBasedStatusBarAppearance',
];

export function iosProblems(project: string): string[] {
  const sources = IOSConfig.Paths.getSourceRoot(project);
  const read = (name: string): Record<string, unknown> =>
    plist.parse(readFileSync(path.join(sources, name), 'utf8'));
  const info = read('Info.plist');
  const infoKeys = Object.keys(info).filter((key) => !key.startsWith('CFBundle'));
  const transport = info.NSAppTransportSecurity as Record<string, unknown> | undefined;
  const privacy = read('PrivacyInfo.xcprivacy');
  const collected = privacy.NSPrivacyCollectedDataTypes as unknown[] | undefined;
  return [
    ...mismatches('Info.plist key', infoKeys, INFO_KEYS),
    ...mismatches('entitlement', Object.keys(read(`${path.basename(sources)}.entitlements`)), []),
    ...(transport?.NSAllowsArbitraryLoads ? ['plain HTTP is allowed'] : []),
    ...(privacy.NSPrivacyTracking || collected?.length
      ? ['the privacy manifest declares tracking or data']
      : []),
  ];
}
