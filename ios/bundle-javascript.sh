#!/bin/bash
# Xcode's "Bundle React Native code and images" phase.
set -e

source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi

export PROJECT_ROOT="$SRCROOT/.."
if [[ "$CONFIGURATION" = *Debug* ]]; then
  export SKIP_BUNDLING=1
else
  "$NODE_BINARY" "$PROJECT_ROOT/scripts/checkReleaseApiUrl.js"
fi

CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', {paths: [require.resolve('expo/package.json')]})")"
export CLI_PATH
export BUNDLE_COMMAND=export:embed
export ENTRY_FILE="$(cd "$PROJECT_ROOT" && pwd -P)/index.js"
"$PROJECT_ROOT/node_modules/react-native/scripts/react-native-xcode.sh"
