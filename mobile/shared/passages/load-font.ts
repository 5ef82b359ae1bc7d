import { loadAsync } from 'expo-font';

export function loadFont(family: string, file: number): Promise<unknown> {
  return loadAsync(family, file);
}
