import { useNavigation } from '@react-navigation/native';
import type { StackNavigation } from '../navigation/routes';

/** Returns the root stack's navigation object, from a stack screen or from inside a tab. */
export function useStackNavigation(): StackNavigation {
  const navigation = useNavigation<StackNavigation>();
  return navigation.getParent<StackNavigation | undefined>() ?? navigation;
}
