import { buildWeb, serveWeb } from './webBuild';

// The browser keeps data by port, so the default never changes. The display receiver has 8080.
const DEFAULT_PORT = 3000;
const FOLDER = 'dist/web';

console.error('Building the browser version…');
buildWeb(FOLDER);
serveWeb(FOLDER, Number(process.env.PORT || DEFAULT_PORT)).then(
  ({ url }) => console.log(`Polo Timer is at ${url}`),
  (error: Error) => {
    console.error(`${error.message}. Set PORT to a free port.`);
    process.exitCode = 1;
  },
);
