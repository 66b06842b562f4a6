export type ServiceFormParams =
  | { mode: 'add'; serviceId?: undefined }
  | {
      mode: 'edit' | 'editAndReplaceCodes' | 'addCodes' | 'replaceCodes';
      serviceId: string;
    };

/** Route params hold ids only, because they outlive a lock. */
export type RouteParams = {
  ServiceList: undefined;
  ServiceDetail: { serviceId: string };
  ServiceForm: ServiceFormParams;
  Export: undefined;
  Restore: undefined;
  Settings: undefined;
  ChangePin: undefined;
  EnableBiometrics: undefined;
  WipeVault: undefined;
  About: undefined;
  Licenses: undefined;
};

export type RouteName = keyof RouteParams;

export interface SavedRoute {
  name: string;
  params?: object;
}

/** The stack that shows `name` above the service list. */
export function createRoutes(name?: RouteName): SavedRoute[] {
  const home = { name: 'ServiceList' };
  return name ? [home, { name }] : [home];
}
