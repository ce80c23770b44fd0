import { servePreview } from '../scripts/preview-server';

export default async function startPreviewServer() {
  process.env.PREVIEW_URL = await servePreview();
}
