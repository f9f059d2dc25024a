// Gradle and Xcode run this before they bundle a release.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
  console.error(
    `error: a release build needs an https:// address in EXPO_PUBLIC_API_URL, received "${apiUrl}"`,
  );
  process.exit(1);
}
