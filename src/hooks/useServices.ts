import { createContext, useContext } from "react";
import { useStore } from "zustand";

import type { ConnectivityState } from "@/services/connectivity";
import type { SessionManager } from "@/services/session/sessionManager";
import type { UserServices } from "@/services/userServices";

export const SessionManagerContext = createContext<SessionManager | null>(null);
export const ServicesContext = createContext<UserServices | null>(null);

export function useSessionManager(): SessionManager {
  const sessionManager = useContext(SessionManagerContext);
  if (!sessionManager) throw new Error("useSessionManager requires SessionManagerContext");
  return sessionManager;
}

export function useServices(): UserServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("useServices requires a signed-in ServicesContext");
  return services;
}

export function useConnectivity<Value>(selector: (state: ConnectivityState) => Value): Value {
  return useStore(useServices().connectivity.store, selector);
}

export function useIsOnline(): boolean {
  return useConnectivity((state) => state.isOnline);
}
