import { execFileSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { concurrently } from 'concurrently';
import getPort from 'get-port';
import { toString as renderQrCode } from 'qrcode';
import { hasDatabase } from '../apps/server/dev/databases';
import { exitWithError } from '../apps/server/src/process';
import { EXPO_ENVIRONMENT } from './expo';

const LOOPBACK_ADDRESS = '127.0.0.1';
const ALL_INTERFACES = '0.0.0.0';

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? LOOPBACK_ADDRESS;
}

async function getFreePort(variableName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variableName] ?? defaultPort);
  if ((await getPort({ port, host: LOOPBACK_ADDRESS })) !== port) {
    throw new Error(`Port ${port} is in use. Stop the program that uses it, or set ${variableName} to another port.`);
  }
  return port;
}

async function main(): Promise<void> {
  // Loads .env, and reports an unreachable server or a missing role before anything starts.
  await hasDatabase('postgres');
  const host = process.env.HOST ?? ALL_INTERFACES;
  const publicHost = host === ALL_INTERFACES ? findLanAddress() : host;
  const serverPort = await getFreePort('PORT', 3000);
  const metroPort = await getFreePort('METRO_PORT', 8081);
  const previewPort = await getFreePort('PREVIEW_PORT', 8082);
  const publicUrl = `http://${publicHost}:${serverPort}`;
  const developmentBuildUrl = `exp+table-tennis-scoring://expo-development-client/?url=${encodeURIComponent(`http://${publicHost}:${metroPort}`)}`;

  execFileSync('npm', ['run', '--silent', 'translations:compile'], { stdio: ['ignore', 'ignore', 'inherit'] });
  console.log(`
Browser preview  http://localhost:${previewPort}
Table screen     ${publicUrl}/screen/
API              ${publicUrl}/v1/openapi.json
Demo accounts    mara@example.com (Free, club admin), jonas@example.com (Free),
                 lena@example.com (Plus), ana@example.com (Pro, coach)
                 Any other address makes a new account. Sign-in codes are printed below.
Phone            ${developmentBuildUrl}

${await renderQrCode(developmentBuildUrl, { type: 'terminal', small: true })}`);

  const expoEnvironment = { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_PORT: serverPort };
  const metroHostType = publicHost === LOOPBACK_ADDRESS ? 'localhost' : 'lan';
  const { result } = concurrently(
    [
      {
        name: 'server',
        command: 'tsx watch --clear-screen=false apps/server/dev/main.ts',
        env: { HOST: host, PORT: serverPort, PUBLIC_URL: publicUrl },
      },
      { name: 'screen', command: 'npm run --silent dev -w apps/table-screen' },
      {
        name: 'phone',
        cwd: 'apps/mobile/dev/device',
        command: `expo start --dev-client --host ${metroHostType} --port ${metroPort}`,
        env: { ...expoEnvironment, REACT_NATIVE_PACKAGER_HOSTNAME: publicHost },
      },
      {
        name: 'preview',
        cwd: 'apps/mobile/dev/browser',
        command: `expo start --host localhost --port ${previewPort}`,
        env: expoEnvironment,
      },
    ],
    { killOthersOn: ['failure'], prefixColors: ['auto'] },
  );
  // concurrently has already printed which command failed.
  await result.catch(() => process.exit(1));
}

main().catch(exitWithError);
