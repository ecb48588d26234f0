#!/bin/sh
# An Xcode build phase. The statutes and their fonts are not committed, so every build makes them.
set -e
cd "$SRCROOT/.."

# Xcode's PATH has no npm; it is installed beside node.
PATH="$(dirname "$NODE_BINARY"):$PATH"
if ! npm run -s content; then
  echo "error: The statutes could not be made. Run 'npm run content' in $PWD to see why." >&2
  exit 1
fi

cp src/db/generated/fonts/*.ttf src/db/generated/fonts/OFL.txt \
  "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
