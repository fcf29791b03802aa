import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { ROOT } from '../commands/run';
import { mismatches } from './verdict';

type Manifest = AndroidConfig.Manifest.AndroidManifest['manifest'];

const PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'com.android.vending.BILLING',
];

// Asked for by libraries that Gradle downloads, whose manifests are not in node_modules. One stands for each.
const MUST_BE_BLOCKED = [
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
];

const COMPONENTS = [
  '.MainActivity',
  '.FileSystemFileProvider',
  '.service.NotificationForwarderActivity',
  '.service.NotificationsService',
  // Comes with expo-notifications. Nothing can reach it: Firebase has no project and c2dm is blocked.
  '.service.ExpoFirebaseMessagingService',
];

const SWITCHED_OFF = [
  'expo.modules.updates.ENABLED',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
  'firebase_messaging_auto_init_enabled',
];

const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

interface Element {
  $: Record<string, string | undefined>;
}

function children(parent: object | undefined, ...tags: string[]): Element[] {
  return tags.flatMap((tag) => (parent as Record<string, Element[] | undefined> | undefined)?.[tag] ?? []);
}

function names(elements: readonly Element[]): string[] {
  return elements.map((element) => element.$['android:name'] ?? '');
}

async function readManifest(file: string): Promise<Manifest> {
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest;
}

/** Gradle merges the manifest of every installed library into the app's. */
function libraryManifestFiles(): string[] {
  const record = readFileSync(path.join(ROOT, 'node_modules/.package-lock.json'), 'utf8');
  return Object.keys((JSON.parse(record) as { packages: object }).packages)
    .flatMap((place) =>
      ['android', 'ReactAndroid'].map((folder) => path.join(ROOT, place, folder, 'src/main')),
    )
    .flatMap((folder) =>
      ['AndroidManifest.xml', 'AndroidManifestNew.xml'].map((name) => path.join(folder, name)),
    )
    .filter((file) => existsSync(file) && /<(uses-permission|application)/.test(readFileSync(file, 'utf8')));
}

function mergeProblems(app: Manifest, libraries: readonly Manifest[]): string[] {
  const requests = (manifest: Manifest): Element[] =>
    children(manifest, 'uses-permission', 'uses-permission-sdk-23');
  const all = [app, ...libraries];
  const blocked = names(requests(app).filter((request) => request.$['tools:node'] === 'remove'));
  const granted = names(all.flatMap(requests)).filter((name) => !blocked.includes(name));
  const components = all.flatMap((manifest) =>
    children(manifest.application?.[0], 'activity', 'activity-alias', 'service', 'receiver', 'provider'),
  );
  return [
    ...mismatches('permission', granted, PERMISSIONS),
    ...MUST_BE_BLOCKED.filter((name) => !blocked.includes(name)).map(
      (name) => `permission ${name} is not blocked`,
    ),
    ...mismatches('component', names(components), COMPONENTS),
  ];
}

function switchProblems(app: Manifest): string[] {
  const off = names(
    children(app.application?.[0], 'meta-data').filter(({ $ }) => $['android:value'] === 'false'),
  );
  return SWITCHED_OFF.filter((name) => !off.includes(name)).map((name) => `${name} is not false`);
}

function backupProblems(app: Manifest, sources: string): string[] {
  const settings = children(app, 'application')[0]?.$ ?? {};
  const rulesFile = path.join(sources, 'res', `${settings['android:dataExtractionRules']?.slice(1)}.xml`);
  const rules = existsSync(rulesFile) ? readFileSync(rulesFile, 'utf8') : '';
  const cloudRules = /<cloud-backup>(.*)<\/cloud-backup>/s.exec(rules)?.[1] ?? '';
  const kept = BACKUP_DOMAINS.filter(
    (domain) => !cloudRules.includes(`<exclude domain="${domain}" path="."`),
  );
  return [
    ...(settings['android:allowBackup'] === 'false' ? [] : ['allowBackup is not false']),
    ...(kept.length === 0 ? [] : [`the cloud backup rules do not exclude ${kept.join(', ')}`]),
  ];
}

export async function androidProblems(project: string): Promise<string[]> {
  const sources = path.join(project, 'android/app/src/main');
  const app = await readManifest(path.join(sources, 'AndroidManifest.xml'));
  const libraries = await Promise.all(libraryManifestFiles().map(readManifest));
  return [...mergeProblems(app, libraries), ...switchProblems(app), ...backupProblems(app, sources)];
}
