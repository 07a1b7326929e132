// Starts the development server and Expo, and stops both when either exits or on Ctrl-C.
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { buildDevServer, loadEnvFile, startDevServer, startExpo } from './commands';

const { values: options } = parseArgs({
  options: { lan: { type: 'boolean' }, reset: { type: 'boolean' } },
});

function describePhoneAccess(metroPort: string): string {
  if (!options.lan) return 'restart with "npm run dev -- --lan", which opens both ports to your network';
  const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  return `on the same Wi-Fi, open http://${lanAddress ?? 'localhost'}:${metroPort} in the development build`;
}

function printInstructions(serverPort: string, metroPort: string): void {
  console.log(`
App     http://localhost:${metroPort}
Server  http://localhost:${serverPort}
Phone   ${describePhoneAccess(metroPort)}
        (install the build once with "npm run android" or "npm run ios"; Expo Go cannot run this app)
Logins  the sign-in screen has a button for each role of the demo company
`);
}

async function runDevelopment(): Promise<void> {
  loadEnvFile();
  buildDevServer();
  const args = [...(options.lan ? ['-host', '0.0.0.0'] : []), ...(options.reset ? ['-reset'] : [])];
  // The server has already printed the reason and the remedy.
  const server = await startDevServer({ args, onLogLine: console.log }).catch(() => process.exit(1));

  const serverPort = new URL(server.url).port;
  const metroPort = process.env.METRO_PORT ?? '8081';
  printInstructions(serverPort, metroPort);
  const expo = startExpo([options.lan ? '--lan' : '--localhost', '--port', metroPort], {
    EXPO_PUBLIC_SERVER_PORT: serverPort,
    // Metro cannot serve a lazy bundle from outside its project root, which is dev/.
    EXPO_NO_METRO_LAZY: '1',
  });

  const children = [server.process, expo];
  const stopChildren = () => children.forEach((child) => child.kill('SIGTERM'));
  process.on('SIGINT', stopChildren);
  process.on('SIGTERM', stopChildren);
  for (const child of children) {
    child.once('exit', (exitCode) => {
      process.exitCode ??= exitCode ?? 0;
      stopChildren();
    });
  }
}

void runDevelopment();
