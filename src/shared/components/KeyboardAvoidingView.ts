// React Native's own view misses the keyboard inside an edge-to-edge modal on Android.
export { KeyboardAvoidingView } from 'react-native-keyboard-controller';
