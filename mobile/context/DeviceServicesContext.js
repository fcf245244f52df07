import { createContext, use } from 'react';

export const DeviceServicesContext = createContext(null);

/** Returns the `deviceServices` prop of App; see services/device/createDeviceServices.js. */
export const useDeviceServices = () => use(DeviceServicesContext);
