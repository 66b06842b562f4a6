import type { StackScreenProps } from '@react-navigation/stack';
import type { RouteName, RouteParams } from '../store/routes';

export type RouteProps<Name extends RouteName> = StackScreenProps<
  RouteParams,
  Name
>;
