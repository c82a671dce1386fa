// Builds the iOS and Android bundles, which catches imports that only the web accepts.
import { quietEnv } from './lib/localStack.js';
import { run } from './lib/run.js';

const platforms = ['--platform', 'ios', '--platform', 'android'];
// The Hermes compiler has no build for Linux on Arm.
const flags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

const exported = await run(
  ['expo', 'export', ...platforms, ...flags, '--output-dir', 'dist/phones'],
  quietEnv,
);
process.exit(exported ? 0 : 1);
