import { CATALOGUE_LIMITS } from "@lhf/domain/catalogueRules";
import { MAX_PRICE_EDITS, type PricesVersion } from "@lhf/domain/editorApi";
import { z } from "zod";
import { findRoom, readPricesVersion, readRoomPrices } from "../../repositories/editorRecords";
import { editPrices, fillPrices } from "../../services/editor/prices";
import { existing } from "../../services/editor/refusals";
import type { Routes } from "../api";
import { cityDay, idParams as params, TAGS as tags, weekday } from "./schemas";

const URL = "/editor/rooms/:id/prices";

const period = z.object({ from: cityDay, until: cityDay });
const edit = z.object({
  date: cityDay,
  stayHours: z.int(),
  amountCents: z.int().nullable(),
  was: z.int().nullable(),
});
const edits = z.object({ edits: z.array(edit).min(1).max(MAX_PRICE_EDITS) });
const fill = period.extend({
  weekdays: z.array(weekday).max(7),
  prices: z
    .array(z.object({ stayHours: z.int(), amountCents: z.int() }))
    .max(CATALOGUE_LIMITS.staysPerRoom),
  version: z.string(),
});

export const editorPriceRoutes: Routes = (api, context) => {
  api.get(
    URL,
    { schema: { tags, summary: "A room's prices over a period", params, querystring: period } },
    async (request) => {
      const room = existing(await findRoom(context.db, request.params.id));
      return readRoomPrices(context.db, room.id, request.query.from, request.query.until);
    },
  );

  api.get(
    `${URL}/version`,
    { schema: { tags, summary: "The version of a room's prices, which a fill names", params } },
    async (request): Promise<PricesVersion> => {
      const room = existing(await findRoom(context.db, request.params.id));
      return { version: await readPricesVersion(context.db, room.id) };
    },
  );

  api.patch(
    URL,
    { schema: { tags, summary: "Set or remove prices by day", params, body: edits } },
    async (request, reply) => {
      await editPrices(context, request.params.id, request.body.edits);
      return reply.code(204).send();
    },
  );

  api.post(
    `${URL}/fill`,
    { schema: { tags, summary: "Fill prices by date range and weekdays", params, body: fill } },
    async (request) => fillPrices(context, request.params.id, request.body),
  );
};
