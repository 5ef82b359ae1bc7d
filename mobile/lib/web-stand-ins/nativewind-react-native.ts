// All that NativeWind's runtime uses of React Native in a browser, apart from its components.
export { Appearance, AppState, StyleSheet } from 'react-native';
