import { CommonActions, useNavigation } from '@react-navigation/native';
import { TABS } from './routes';

/** Leads to the list of laws from any tab, whatever the Library tab last showed. */
export function useGoToLibrary(): () => void {
  const navigation = useNavigation();
  const [{ name, home }] = TABS;
  return () =>
    navigation.dispatch(
      CommonActions.navigate(name, { screen: home, pop: true }),
    );
}
