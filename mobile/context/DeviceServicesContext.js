import { createContext, use } from 'react';

export const DeviceServicesContext = createContext(null);

/** Returns what the entry point handed to App; see services/device/createDeviceServices.js. */
export const useDeviceServices = () => use(DeviceServicesContext);
