import type { StackRoutes } from '../navigation/routes';

// Types `useNavigation()` everywhere.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
