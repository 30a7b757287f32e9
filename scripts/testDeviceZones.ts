// Runs the reported cases with the process in other zones. Node reads TZ at start-up.
import { spawnSync } from 'node:child_process';

const DEVICE_ZONE_IDS = ['UTC', 'Pacific/Kiritimati', 'America/Los_Angeles'];
const JEST_ARGUMENTS = ['reportedCases', '--selectProjects', 'node', 'ios'];

for (const zoneId of DEVICE_ZONE_IDS) {
  console.log(`\nTZ=${zoneId}`);
  const { status } = spawnSync(
    process.execPath,
    [require.resolve('jest/bin/jest'), ...JEST_ARGUMENTS],
    {
      env: { ...process.env, TZ: zoneId },
      stdio: 'inherit',
    },
  );
  if (status !== 0) process.exitCode = 1;
}
