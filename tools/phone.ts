// Metro and the demo server, both reachable from a phone on the same network.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { expo, ROOT } from './expo';
import './make-fonts';

const addresses = Object.values(networkInterfaces()).flat();
const onNetwork = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
const host = process.env.HOST ?? onNetwork?.address;
if (!host) throw new Error('This machine is on no network. Set HOST to its address.');
const url = `http://${host}:${process.env.PORT ?? 8080}`;
console.log(`The app will call ${url}. Anyone on this network can reach that demo server.`);

const server = spawn(process.execPath, ['--import', 'tsx', 'server/src/cli.ts', '--demo'], {
  cwd: ROOT,
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { ...process.env, HOST: host },
});
// The mode that `expo run:*` starts Metro in. It needs no expo-dev-client, and keeps Expo Go out.
const metro = expo(['start', '--dev-client'], {
  EXPO_PUBLIC_API_URL: url,
  REACT_NATIVE_PACKAGER_HOSTNAME: host,
});

const stop = (): void => [server, metro].forEach((child) => child.kill());
server.on('exit', stop);
metro.on('exit', stop);
process.on('SIGTERM', stop).on('SIGINT', stop);
