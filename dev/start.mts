/** Starts the API, Metro for a phone and the browser preview. If one fails, all stop. */
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

const { PORT = '8000', METRO_PORT = '8081', PREVIEW_PORT = '8082' } = process.env;
const lanAddress =
  Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';

console.log(`
  Browser preview   http://localhost:${PREVIEW_PORT}/panel.html
  Back office       http://localhost:${PORT}/admin
  API               http://localhost:${PORT}
  Phone (Metro)     http://${lanAddress}:${METRO_PORT}
  Test logins       dev/test-logins.json
`);

concurrently(
  [
    { name: 'api', command: 'npm run --silent dev:server' },
    { name: 'phone', command: `npm run --silent dev:phone -- --port ${METRO_PORT}` },
    { name: 'preview', command: `npm run --silent dev:preview -- --port ${PREVIEW_PORT}` },
  ],
  { killOthersOn: ['failure'], prefixColors: ['auto'] },
).result.catch(() => process.exit(1));
