// The components that take class names in a browser. Metro puts this in place of NativeWind's list.
import { cssInterop } from 'nativewind';
import { Pressable, ScrollView, Text, TextInput, View } from 'react-native';

for (const component of [Pressable, Text, TextInput, View]) {
  cssInterop(component, { className: 'style' });
}
cssInterop(ScrollView, { className: 'style', contentContainerClassName: 'contentContainerStyle' });
