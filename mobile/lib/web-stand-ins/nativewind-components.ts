// The components that take class names in a browser. NativeWind's own list builds every list,
// touchable and animation before the first frame.
import { cssInterop } from 'nativewind';
import { Pressable, ScrollView, Text, TextInput, View } from 'react-native';

for (const component of [Pressable, Text, TextInput, View]) {
  cssInterop(component, { className: 'style' });
}
cssInterop(ScrollView, { className: 'style', contentContainerClassName: 'contentContainerStyle' });
