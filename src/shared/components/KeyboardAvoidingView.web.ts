// Browsers move the page themselves, so the web bundle omits react-native-keyboard-controller.
export { KeyboardAvoidingView } from 'react-native';
