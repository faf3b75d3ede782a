name: Android

on:
  push:
    branches: [main]
    tags: ['v*']
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

jobs:
  build:
    # This image includes the Android SDK.
    runs-on: ubuntu-24.04
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v4

      - uses: actions/setup-node@v4
        with:
          node-version: 20
          cache: npm

      - uses: actions/setup-java@v4
        with:
          distribution: temurin
          java-version: 17
          cache: gradle

      - run: npm ci

      # Pull requests, and repositories without the secrets, get unsigned builds.
      - name: Write the keystore
        if: github.event_name != 'pull_request'
        env:
          KEYSTORE_BASE64: ${{ secrets.SCONCE_KEYSTORE_BASE64 }}
        run: |
          if [ -n "$KEYSTORE_BASE64" ]; then
            echo "$KEYSTORE_BASE64" | base64 --decode > "$RUNNER_TEMP/release.keystore"
            echo "SCONCE_KEYSTORE_PATH=$RUNNER_TEMP/release.keystore" >> "$GITHUB_ENV"
          fi

      - name: Build the app and the Pro Key
        working-directory: android
        env:
          SCONCE_KEYSTORE_PASSWORD: ${{ secrets.SCONCE_KEYSTORE_PASSWORD }}
          SCONCE_KEY_ALIAS: ${{ secrets.SCONCE_KEY_ALIAS }}
          SCONCE_KEY_PASSWORD: ${{ secrets.SCONCE_KEY_PASSWORD }}
        run: >-
          ./gradlew :app:assembleRelease :app:bundleRelease :prokey:bundleRelease
          -PreactNativeArchitectures=armeabi-v7a,arm64-v8a

      - uses: actions/upload-artifact@v4
        with:
          name: sconce-apk
          path: android/app/build/outputs/apk/release/*.apk
          if-no-files-found: error

      - uses: actions/upload-artifact@v4
        with:
          name: sconce-app-bundles
          path: android/*/build/outputs/bundle/release/*.aab
          if-no-files-found: error

      - uses: actions/upload-artifact@v4
        with:
          name: sconce-source-map
          path: android/app/build/generated/sourcemaps/react/release/*.map
          if-no-files-found: error
