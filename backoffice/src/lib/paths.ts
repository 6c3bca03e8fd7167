/** The export is static, so ids travel in the query. */
export const PATHS = {
  rooms: "/",
  venues: "/venues/",
  desires: "/desires/",
  files: "/files/",
  newVenue: "/venues/edit/",
  venue: (id: string) => `/venues/edit/?${new URLSearchParams({ id })}`,
  newRoom: (venueId?: string) =>
    `/rooms/edit/${venueId ? `?${new URLSearchParams({ venueId })}` : ""}`,
  room: (id: string) => `/rooms/edit/?${new URLSearchParams({ id })}`,
  prices: (id: string) => `/rooms/prices/?${new URLSearchParams({ id })}`,
};
