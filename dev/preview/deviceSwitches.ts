/** A simulated phone setting. It lasts for the browser tab, across reloads. */
export interface DeviceSwitch {
  isOn(): boolean;
  setOn(isOn: boolean): void;
  subscribe(listener: () => void): () => void;
}

function createDeviceSwitch(storageKey: string): DeviceSwitch {
  const listeners = new Set<() => void>();
  return {
    isOn: () => sessionStorage.getItem(storageKey) === 'true',
    setOn(isOn) {
      sessionStorage.setItem(storageKey, String(isOn));
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const airplaneMode = createDeviceSwitch('droplight.airplaneMode');
export const notificationsDenied = createDeviceSwitch('droplight.notificationsDenied');
