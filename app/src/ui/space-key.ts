/** Browsers tick radios and checkboxes with Space, which react-native-web gives to buttons alone. */
export const pressOnSpace = (onPress: () => void): object => ({
  onKeyDown(event: { key?: string; preventDefault: () => void }) {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  },
});
