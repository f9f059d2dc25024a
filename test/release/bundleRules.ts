import {DEMO_EMAIL, TEST_PASSWORD} from '../../dev/testLogins';

export interface ReleaseBundle {
  bytecode: Buffer;
  /** The path of each bundled module, from the project root. */
  modulePaths: string[];
}

export const MAX_BYTECODE_SIZE = 8_000_000;

const TOOLING_MODULE = /^\/?(dev|test|benchmarks|scripts)\/|\.test\.tsx?$/;
const TRACKER_MODULE =
  /node_modules\/(@[^/]+\/)?[^/]*(admob|amplitude|analytics|appsflyer|bugsnag|crashlytics|datadog|expo-insights|expo-observe\/|expo-updates|fbsdk|firebase|mixpanel|mobile-ads|onesignal|posthog|sentry)/;
const TRACKER_HOSTS = [
  'amplitude.com',
  'app-measurement.com',
  'doubleclick.net',
  'google-analytics.com',
  'googletagmanager.com',
  'graph.facebook.com',
  'mixpanel.com',
  'segment.io',
  'sentry.io',
];

export function findViolations({
  bytecode,
  modulePaths,
}: ReleaseBundle): string[] {
  const violations = [
    ...modulePaths
      .filter(path => TOOLING_MODULE.test(path) || TRACKER_MODULE.test(path))
      .map(path => `contains the module ${path}`),
    ...[DEMO_EMAIL, TEST_PASSWORD, ...TRACKER_HOSTS]
      .filter(text => bytecode.includes(text))
      .map(text => `contains the string ${text}`),
  ];
  if (!modulePaths.includes('/App.tsx')) {
    violations.push('has a source map that does not list /App.tsx');
  }
  if (bytecode.length > MAX_BYTECODE_SIZE) {
    violations.push(`exceeds ${MAX_BYTECODE_SIZE} bytes`);
  }
  return violations;
}
