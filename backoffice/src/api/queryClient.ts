import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";
import { hasCode, isLockedOut } from "./client";
import { overviewQuery } from "./session";

export function createQueryClient() {
  const checkSession = (error: unknown) => {
    if (isLockedOut(error)) void client.invalidateQueries({ queryKey: overviewQuery.queryKey });
  };
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        retry: (failures, error) => failures < 1 && hasCode(error, "unreachable"),
      },
      // Fails at once when offline, where the default would wait in silence.
      mutations: { networkMode: "always" },
    },
    queryCache: new QueryCache({
      onError: (error, { queryKey }) => {
        if (queryKey[0] !== overviewQuery.queryKey[0]) checkSession(error);
      },
    }),
    mutationCache: new MutationCache({ onError: checkSession }),
  });
  return client;
}
