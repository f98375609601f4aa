import { Platform } from 'react-native';

/** The value for `useNativeDriver` when animating opacity or transforms. Only phones have one. */
export const HAS_NATIVE_DRIVER = Platform.select({ native: true, default: false });
