import type {
  DesireInput,
  EditorDesire,
  Page,
  RoomFilter,
  RoomInput,
  RoomPage,
  Stored,
  VenueInput,
  VenueRow,
} from "@lhf/domain/editorApi";
import { keepPreviousData, queryOptions } from "@tanstack/react-query";
import { api, bodyOf } from "./client";

export type RecordCalls<Input> = ReturnType<typeof recordCalls<Input>>;

function recordCalls<Input>(kind: string) {
  const pathOf = (id: string) => `/editor/${kind}/${encodeURIComponent(id)}`;
  const load = (id: string) => api.get<Stored<Input>>(pathOf(id)).then(bodyOf);
  return {
    load,
    // Not kept once unused: a form must start from the latest version.
    query: (id: string) =>
      queryOptions({ queryKey: [kind, id], queryFn: () => load(id), gcTime: 0 }),
    save: (input: Input, over?: Stored<Input>) =>
      (over
        ? api.put<Stored<Input>>(pathOf(over.id), { ...input, version: over.version })
        : api.post<Stored<Input>>(`/editor/${kind}`, input)
      ).then(bodyOf),
  };
}

export const venueCalls = recordCalls<VenueInput>("venues");
export const roomCalls = recordCalls<RoomInput & { allowClear?: boolean }>("rooms");
export const desireCalls = recordCalls<DesireInput>("desires");

const listQuery = <List>(kind: string, params: object = {}) =>
  queryOptions<List>({
    queryKey: [kind, params],
    queryFn: ({ signal }) => api.get<List>(`/editor/${kind}`, { params, signal }).then(bodyOf),
    placeholderData: keepPreviousData,
  });

type Search = { q: string; page: number };

export const venueListQuery = (search: Search) => listQuery<Page<VenueRow>>("venues", search);

export const roomListQuery = (search: Search & { show?: RoomFilter; venueId?: string }) =>
  listQuery<RoomPage>("rooms", search);

export const desireListQuery = listQuery<EditorDesire[]>("desires");

export const uploadPhoto = (file: File) =>
  api.postForm<{ id: string }>("/editor/photos", { file }, { timeout: 0 }).then(bodyOf);
