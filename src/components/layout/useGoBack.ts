import {useNavigation} from '@react-navigation/native';

/** Returns a `goBack` that pops only the calling screen, even if two presses arrive before the next render. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
