import { useColorScheme } from 'react-native';
import { tokenColor, type Token } from './tokens';

/** Token colours for what takes no class name: SVG, icons and native controls. */
export function usePalette(): (token: Token) => string {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (token) => tokenColor(token, scheme);
}
