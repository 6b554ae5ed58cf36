import { networkInterfaces } from 'node:os';
import { execa } from 'execa';
import { DEV_PORTS } from '../backendAddress';
import { startJobTimer } from '../server/jobTimer';
import { seedBackend } from '../server/seed/seedBackend';
import { TEST_LOGINS } from '../testLogins';
import { LOOPBACK, startBackend } from './startBackend';

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface)
    throw new Error('This computer has no IPv4 network address. Connect it to the same Wi-Fi as the phone.');
  return lanInterface.address;
}

function getInstructions(isLan: boolean): string {
  const steps = isLan
    ? [
        'Phone: install Expo Go for SDK 57, join this Wi-Fi and scan the QR code below.',
        'Anyone on this network can reach the emulators.',
      ]
    : [
        'Browser preview: press w, or open http://localhost:8081',
        'iOS simulator: press i',
        'Android emulator or a real phone: stop this and run `npm run dev:lan`',
      ];
  const logins = TEST_LOGINS.map(({ label }) => label).join(', ');
  return [
    '',
    'Ambo is ready.',
    ...steps,
    `Tap "Continue with Google" and pick a test login: ${logins}.`,
    'Function logs are in emulators.log. Ctrl-C stops everything.',
    '',
  ].join('\n  ');
}

async function runDevelopment(isLan: boolean): Promise<void> {
  const address = { host: isLan ? findLanAddress() : LOOPBACK, ports: DEV_PORTS };
  console.log('Starting the emulators…');
  const backend = await startBackend(address, isLan ? '0.0.0.0' : LOOPBACK);
  const stopJobTimer = startJobTimer(address);
  try {
    await seedBackend(address);
    console.log(getInstructions(isLan));
    await execa('expo', ['start', '--go', isLan ? '--lan' : '--localhost'], {
      cwd: 'dev/app',
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', REACT_NATIVE_PACKAGER_HOSTNAME: address.host },
      stdio: 'inherit',
      reject: false,
    });
  } finally {
    stopJobTimer();
    await backend.stop();
  }
}

await runDevelopment(process.argv.includes('--lan'));
