import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** While `active`, the screen is left only if `mayLeave` resolves to true. */
export function useLeaveGuard(active: boolean, mayLeave: () => Promise<boolean>): void {
  const navigation = useNavigation();
  usePreventRemove(active, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });
}
