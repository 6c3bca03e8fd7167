import { cityDate } from "@lhf/domain/cityTime";
import { splitDesireIds } from "@lhf/domain/desires";
import { z } from "zod";
import { findRoom, findRooms } from "../../services/catalogue/queries";
import type { Routes } from "../api";
import { createAnswerCache } from "./answerCache";
import { dayCatalogue, dayQuery, desire, roomOnDay, searchQuery } from "./schemas";

const tags = ["Catalogue"];

export const catalogueRoutes: Routes = (api, { catalogue, clock }) => {
  const sendCached = createAnswerCache(catalogue);
  const today = () => cityDate(clock.now());

  api.get(
    "/desires",
    {
      schema: { tags, summary: "Moods, zones and attractions", response: { 200: z.array(desire) } },
    },
    (_request, reply) => sendCached(reply, "desires", () => catalogue.current.desires),
  );

  api.get(
    "/rooms",
    {
      schema: {
        tags,
        summary: "Active rooms that match the desires, with one day's prices",
        description: "Zones match with OR, everything else with AND.",
        querystring: searchQuery,
        response: { 200: dayCatalogue },
      },
    },
    ({ query }, reply) => {
      const desires = splitDesireIds(query.desires).sort();
      const date = query.date || today();
      sendCached(reply, `rooms ${date} ${desires}`, () =>
        findRooms(catalogue.current, desires, date),
      );
    },
  );

  api.get(
    "/rooms/:id",
    {
      schema: {
        tags,
        summary: "One room, active or not, with its venue and one day's prices",
        params: z.object({ id: z.string() }),
        querystring: dayQuery,
        response: { 200: roomOnDay },
      },
    },
    ({ params: { id }, query }, reply) => {
      const date = query.date || today();
      sendCached(reply, `room ${date} ${id}`, () => findRoom(catalogue.current, id, date));
    },
  );
};
