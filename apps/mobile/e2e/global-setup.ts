import { serveWebBuild } from '../scripts/web-export';

export default async function startPreviewServer() {
  process.env.PREVIEW_URL = await serveWebBuild('dev');
}
