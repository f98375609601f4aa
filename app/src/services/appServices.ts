import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { Billing } from './billing';
import type { DateTimePickerProps } from './dateTimePicker';
import type { DeviceStorage } from './deviceStorage';
import type { IdentityProviders } from './identity';
import type { Reachability } from './reachability';
import type { Reminders } from './reminders';
import type { TokenVault } from './tokenVault';

/** Everything outside the app's JavaScript. An entry point passes it to `launch`. */
export interface AppServices {
  /** The backend's absolute URL, without a trailing slash. */
  apiUrl: string;
  /** Defaults to axios's adapter for the platform. */
  httpAdapter?: AxiosAdapter;
  tokenVault: TokenVault;
  storage: DeviceStorage;
  reachability: Reachability;
  reminders: Reminders;
  billing: Billing;
  identity: IdentityProviders;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export type StoreServices = Pick<AppServices, 'billing' | 'identity'>;
