import path from 'node:path';
import { exportApp, PROJECT_DIRECTORY } from './exportApp.js';

await exportApp({
  platforms: ['android', 'ios'],
  outputDirectory: path.join(PROJECT_DIRECTORY, 'dist-native'),
  // Gradle and Xcode compile the bytecode of a release build; the Hermes compiler has no Linux Arm binary.
  extraArguments: ['--no-bytecode'],
});
console.log('The Android and iOS bundles contain no development modules.');
