// Runs the Expo CLI with its version checks, downloads and telemetry off.
import { spawnSync } from 'node:child_process';

const run = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }
);
process.exitCode = run.status ?? 1;
