#!/usr/bin/env bash
# Compiles and tests the Wear OS app's core, and checks the syntax and style of all Kotlin files.
# Needs kotlinc, kotlin and ktlint on PATH, and gson.jar, junit4.jar and hamcrest.jar in JAR_DIRECTORY.
set -euo pipefail
cd "$(dirname "$0")/../../apps/mobile/wear"

jar_directory=${JAR_DIRECTORY:-/usr/share/java}
output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

classpath=$output_directory
for jar_name in gson junit4 hamcrest; do
  jar_file=$jar_directory/$jar_name.jar
  [[ -f $jar_file ]] || { echo "$jar_file does not exist. Set JAR_DIRECTORY; see docs/watch.md." >&2; exit 1; }
  classpath+=:$jar_file
done

kotlinc -Werror -classpath "$classpath" -d "$output_directory" src/main/kotlin/tabletennis/wear/core src/test/kotlin
kotlin -classpath "$classpath" org.junit.runner.JUnitCore tabletennis.wear.core.WatchControllerTest

cd ..
ktlint --relative 'wear/src/**/*.kt' 'modules/*/android/src/**/*.kt'
