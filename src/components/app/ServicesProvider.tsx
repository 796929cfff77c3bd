import { useQuery } from "@tanstack/react-query";
import { loadAsync } from "expo-font";
import type { ReactNode } from "react";

import { useConnectivityEvents } from "@/src/hooks/useConnectivity";
import { ServicesContext } from "@/src/hooks/useServices";
import { createAppServices, type Adapters } from "@/src/services/appServices";
import { fontAssets } from "@/src/theme/tokens";

type Props = { adapters: Adapters; children: ReactNode };

/** Renders nothing until the fonts are loaded and the database is migrated. */
export function ServicesProvider({ adapters, children }: Props) {
  useConnectivityEvents(adapters.networkStatus);
  const { data: services } = useQuery({
    queryKey: ["services"],
    queryFn: async () => {
      await loadAsync(fontAssets);
      return createAppServices(adapters);
    },
    staleTime: "static",
    gcTime: Infinity,
    structuralSharing: false,
    throwOnError: true,
  });
  return services && <ServicesContext value={services}>{children}</ServicesContext>;
}
