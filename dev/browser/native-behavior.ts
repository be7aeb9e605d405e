import { TextInput } from 'react-native';

// BottomSheetTextInput calls this on blur, and react-native-web does not define it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

// A browser scrolls an `overflow: hidden` element to reveal a focused input, which would
// displace a sheet that is still sliding in. A native view never scrolls.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden')
      target.scrollTop = 0;
  },
  { capture: true }
);
