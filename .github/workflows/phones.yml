# Builds the app for both phones and tries it. It needs no secret; see docs/phones.md.
name: Phones

on:
  workflow_dispatch:
  push:
    tags: ['v*']

permissions:
  contents: read

env:
  MAESTRO_CLI_NO_ANALYTICS: '1'

jobs:
  android:
    runs-on: ubuntu-24.04
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v4
      - uses: ./.github/actions/prepare

      # A release build carries its script, so it runs with no computer attached.
      - name: Build the APK, signed with the debug key
        working-directory: android
        run: >-
          ./gradlew assembleRelease
          -PreactNativeArchitectures=arm64-v8a,x86_64
          -PLAWREADER_STORE_FILE=debug.keystore
          -PLAWREADER_STORE_PASSWORD=android
          -PLAWREADER_KEY_ALIAS=androiddebugkey
          -PLAWREADER_KEY_PASSWORD=android
      - uses: actions/upload-artifact@v4
        with:
          name: android-apk
          path: android/app/build/outputs/apk/release/app-release.apk
          if-no-files-found: error

      - name: Let the emulator use KVM
        run: sudo chmod 666 /dev/kvm
      - name: Run the flow
        uses: reactivecircus/android-emulator-runner@v2
        with:
          api-level: 35
          arch: x86_64
          profile: pixel_6
          script: |
            adb install android/app/build/outputs/apk/release/app-release.apk
            maestro test --debug-output build/maestro .maestro/first-use.yaml
      - if: failure()
        uses: actions/upload-artifact@v4
        with:
          name: android-failure
          path: build/maestro
          include-hidden-files: true

  ios:
    runs-on: macos-15
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v4
      - uses: ./.github/actions/prepare
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          bundler-cache: true

      - name: Build for the simulator
        working-directory: ios
        run: |
          bundle exec pod install
          xcodebuild -quiet -workspace LawReader.xcworkspace -scheme LawReader \
            -configuration Release -destination 'generic/platform=iOS Simulator' \
            -derivedDataPath ../build/ios ARCHS=arm64
          ditto -c -k --keepParent \
            ../build/ios/Build/Products/Release-iphonesimulator/LawReader.app ../build/LawReader.zip
      - uses: actions/upload-artifact@v4
        with:
          name: ios-simulator-app
          path: build/LawReader.zip
          if-no-files-found: error

      - name: Run the flow
        env:
          MAESTRO_DRIVER_STARTUP_TIMEOUT: '300000'
        run: |
          device=$(xcrun simctl list devices available --json |
            jq -r '[.devices[][] | select(.name | startswith("iPhone"))][0].udid')
          xcrun simctl bootstatus "$device" -b
          xcrun simctl install "$device" build/ios/Build/Products/Release-iphonesimulator/LawReader.app
          maestro --device "$device" test --debug-output build/maestro .maestro/first-use.yaml
      - if: failure()
        uses: actions/upload-artifact@v4
        with:
          name: ios-failure
          path: build/maestro
          include-hidden-files: true
