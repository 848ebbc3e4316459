import { buildWeb, serveWeb } from '../../tools/web/webBuild';

export default async function serveApp() {
  const folder = process.env.E2E_DIR ?? 'dist/e2e';
  if (!process.env.E2E_SKIP_BUILD) buildWeb(folder);
  const { url, server } = await serveWeb(folder, 0);
  process.env.APP_URL = url;
  return () => {
    server.closeAllConnections();
    server.close();
  };
}
