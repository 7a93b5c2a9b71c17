import {useNavigation} from '@react-navigation/native';

import {useSnackbar} from '../../components/states/useSnackbar';

/** Returns an `onSaved` callback that shows `message` and leaves the editor. */
export function useEditorExit(message: string): () => void {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  return () => {
    showSnackbar(message);
    navigation.goBack();
  };
}
