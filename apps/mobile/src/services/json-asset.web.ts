import { Asset } from 'expo-asset';

export async function readJsonAsset<Content>(moduleId: number): Promise<Content> {
  const response = await fetch(Asset.fromModule(moduleId).uri);
  return response.json();
}
