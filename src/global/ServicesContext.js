import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the device and network services that the entry passed to App. */
export function useServices() {
    return useContext(ServicesContext);
}
