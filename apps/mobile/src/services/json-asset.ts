import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function readJsonAsset<Content>(moduleId: number): Promise<Content> {
  // A release build uses no network: iOS returns the bundled file, and Android copies its resource to the cache.
  const { localUri, uri } = await Asset.fromModule(moduleId).downloadAsync();
  return JSON.parse(await new File(localUri ?? uri).text());
}
