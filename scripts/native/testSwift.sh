#!/usr/bin/env bash
# Compiles and tests the watchOS app's core, and checks the syntax of the other Swift files.
# Needs Swift 5.9 or later on PATH. The open-source toolchain for Linux is enough.
set -euo pipefail
cd "$(dirname "$0")/../../apps/mobile"

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

swift test --package-path targets --scratch-path "$output_directory" -Xswiftc -warnings-as-errors
swiftc -parse targets/watch/*.swift targets/watch/{Platform,Views}/*.swift modules/*/ios/*.swift
