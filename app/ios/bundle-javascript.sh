#!/bin/bash
# The "Bundle React Native code and images" build phase.
set -e

if [[ "$CONFIGURATION" == *Debug* ]]; then
  export ENTRY_FILE=dev/index.ts
else
  export ENTRY_FILE=index.js
  api_url=$(plutil -extract apiUrl raw -o - "$SRCROOT/../src/config/buildSettings.json")
  if [[ "$api_url" != https://* ]]; then
    echo "error: apiUrl in src/config/buildSettings.json must be an https:// URL, received \"$api_url\"" >&2
    exit 1
  fi
fi

"$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh" "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
