import axios, { AxiosError, type AxiosAdapter } from 'axios';
import type { Reachability } from '../../../app/src/services/reachability';
import { airplaneMode } from '../deviceSwitches';

const sendWithXhr = axios.getAdapter('xhr');

export const sendUnlessAirplaneMode: AxiosAdapter = (config) =>
  airplaneMode.isOn()
    ? Promise.reject(new AxiosError('Airplane mode is on', AxiosError.ERR_NETWORK, config))
    : sendWithXhr(config);

export const browserReachability: Reachability = {
  subscribe(listener) {
    const notifyListener = (): void => listener(navigator.onLine && !airplaneMode.isOn());
    const controller = new AbortController();
    window.addEventListener('online', notifyListener, { signal: controller.signal });
    window.addEventListener('offline', notifyListener, { signal: controller.signal });
    const unsubscribe = airplaneMode.subscribe(notifyListener);
    notifyListener();
    return () => {
      controller.abort();
      unsubscribe();
    };
  },
};
