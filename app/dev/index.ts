import { launch } from '../src/launch';
import { createNativeServices } from '../src/services/native/createNativeServices';
import { createStandInStoreServices } from './standIns/createStandInStoreServices';

/** The server of `npm run dev`. Android reaches it after `adb reverse tcp:4000 tcp:4000`. */
const DEV_API_URL = 'http://localhost:4000';

launch({ ...createNativeServices(DEV_API_URL), ...createStandInStoreServices() });
