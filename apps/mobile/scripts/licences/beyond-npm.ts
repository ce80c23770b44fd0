import { META } from './notices';

/** What Gradle and CocoaPods link in, and what a package carries a copy of without its notice. */
export const BEYOND_NPM: [library: string, holder: string, terms: string][] = [
  ['Hermes', META, 'MIT'],
  ['Yoga', META, 'MIT'],
  ['React Navigation', 'React Navigation Contributors', 'MIT'],
  ['OpenIAP', 'hyochan', 'MIT'],
  ['fmt', 'Victor Zverovich and {fmt} contributors', 'MIT'],
  ['fast_float', 'The fast_float authors', 'MIT'],
  ['double-conversion', 'the V8 project authors', 'BSD-3-Clause-Google'],
  ['glog', 'Google Inc.', 'BSD-3-Clause-Google'],
  ['Folly', META, 'Apache-2.0'],
  ['fbjni', META, 'Apache-2.0'],
  ['SoLoader', META, 'Apache-2.0'],
  ['Fresco', META, 'MIT'],
  ['AndroidX', 'The Android Open Source Project', 'Apache-2.0'],
  ['Material Components for Android', 'The Android Open Source Project', 'Apache-2.0'],
  ['Kotlin', 'JetBrains s.r.o. and Kotlin Programming Language contributors', 'Apache-2.0'],
  ['OkHttp', 'Square, Inc.', 'Apache-2.0'],
  ['Okio', 'Square, Inc.', 'Apache-2.0'],
];
