// Serves the API on the local network and starts Expo with the app pointed at it.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { bundleServer } from './bundle-server';
import { spawnExpo } from './expo';
import { commandIn, DIST } from './paths';

const host = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? localAddress();

await bundleServer(DIST);
const server = fork(commandIn(DIST), { env: { LOG_LEVEL: 'warn', HOST: '0.0.0.0', ...process.env }, execArgv: [] });
server.once('exit', (code) => process.exit(code ?? 1));
const [{ port }] = (await once(server, 'message')) as [{ port: number }];

const apiUrl = `http://${host}:${port}`;
console.log(`The app will use ${apiUrl}. If the phone cannot reach that, set REACT_NATIVE_PACKAGER_HOSTNAME.`);
const env = { EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host };
const expo = spawnExpo(['start', ...process.argv.slice(2)], env, 'inherit');
expo.once('exit', () => server.kill());
process.once('exit', () => expo.kill());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill());

/** A home or office network's address is preferred to that of a VPN or a container bridge. */
function localAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  const address = addresses.find((each) => each.startsWith('192.168.')) ?? addresses[0];
  if (!address) throw new Error('This computer is on no network that a phone could share. Connect it to Wi-Fi.');
  return address;
}
