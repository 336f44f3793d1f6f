#!/bin/bash
# The "Bundle React Native code and images" build phase. Xcode exports every build
# setting, including those of Local.xcconfig, as an environment variable.
set -e

# Debug builds load from Metro: Expo's development runtime throws in an embedded bundle.
if [[ "$CONFIGURATION" == Debug ]]; then
  export SKIP_BUNDLING=1
elif [[ "$EXPO_PUBLIC_API_URL" != https://?* ]]; then
  echo "error: EXPO_PUBLIC_API_URL='$EXPO_PUBLIC_API_URL' must be an https:// URL. See docs/phone.md." >&2
  exit 1
elif [[ -z "$SAAKH_PASSKEY_DOMAIN" ]]; then
  echo "error: SAAKH_PASSKEY_DOMAIN is not set. See docs/phone.md." >&2
  exit 1
fi

# With a source map, hermesc leaves the debug information out of the bytecode.
export SOURCEMAP_FILE="${SOURCEMAP_FILE:-$DERIVED_FILE_DIR/main.jsbundle.map}"

"$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh" "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
