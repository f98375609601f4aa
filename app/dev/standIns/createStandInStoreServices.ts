import { Alert } from 'react-native';
import type { StoreServices } from '../../src/services/appServices';
import { createStandInBilling, type StandInBillingOptions } from './standInBilling';
import { standInIdentity } from './standInIdentity';

const PHONE_OPTIONS: StandInBillingOptions = {
  getStoreState: () => null,
  showMessage: (message) => Alert.alert('Store stand-in', message),
};

export function createStandInStoreServices(options = PHONE_OPTIONS): StoreServices {
  return { billing: createStandInBilling(options), identity: standInIdentity };
}
