// The library's own mock always shows a modal's content; this one shows it only while presented.
import { useImperativeHandle, useState } from 'react';
import { ScrollView } from 'react-native';

export {
  FlatList as BottomSheetFlatList,
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
  View as BottomSheetBackdrop,
  View as BottomSheetModalProvider,
  View as BottomSheetView,
  View as default,
} from 'react-native';

function SheetScrollView(props) {
  return <ScrollView {...props} />;
}

export function useBottomSheetScrollableCreator() {
  return SheetScrollView;
}

export function BottomSheetModal({ ref, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented ? children : null;
}
