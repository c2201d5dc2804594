import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { NativeViews } from '../nativeViews';

// The library types its ref as Gesture Handler's wrapper, which forwards to the real TextInput.
export const SheetTextInput =
  BottomSheetTextInput as NativeViews['SheetTextInput'];
