import { type NavigationProp, type ParamListBase, useNavigation, useRoute } from '@react-navigation/native';
import type { CustomerTabParams, ManageTabParams } from '@/lib/navigation';

type TabParams = CustomerTabParams & ManageTabParams;
type Params<Name extends keyof TabParams> = Partial<NonNullable<TabParams[Name]>>;

/** A tab's parameters as state, so that links and other screens can open the tab at a section. */
export function useTabParams<Name extends keyof TabParams>(): [Params<Name>, (params: Params<Name>) => void] {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const { params = {} } = useRoute();
  return [params, (changes) => navigation.setParams(changes)];
}
