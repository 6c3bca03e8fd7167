import { cityDate } from "@lhf/domain/cityTime";
import { ROOM_FILTERS, type EditorOverview, type Versioned } from "@lhf/domain/editorApi";
import { z } from "zod";
import { readInstallation } from "../../repositories/catalogueReads";
import { listDesires } from "../../repositories/editorRecords";
import { editorLists } from "../../services/editor/lists";
import {
  createRecord,
  DESIRES,
  ROOMS,
  updateRecord,
  VENUES,
  type RecordKind,
} from "../../services/editor/records";
import { existing } from "../../services/editor/refusals";
import type { Routes } from "../api";
import { desireBody, idParams, roomBody, search, TAGS as tags, venueBody } from "./schemas";

export const editorRecordRoutes: Routes = (api, context) => {
  const { db, clock } = context;
  const lists = editorLists(context);

  api.get(
    "/editor/overview",
    { schema: { tags, summary: "Whether the demo is loaded, and the city's date" } },
    async (): Promise<EditorOverview> => ({
      demo: (await readInstallation(db)).demo,
      today: cityDate(clock.now()),
    }),
  );

  api.get(
    "/editor/venues",
    { schema: { tags, summary: "Search venues", querystring: search } },
    ({ query }) => lists.venues(query),
  );

  const roomSearch = search.extend({
    show: z.enum(ROOM_FILTERS).default("all"),
    venueId: z.string().optional(),
  });
  api.get(
    "/editor/rooms",
    {
      schema: { tags, summary: "Search rooms, with their price warnings", querystring: roomSearch },
    },
    ({ query }) => lists.rooms(query),
  );

  api.get("/editor/desires", { schema: { tags, summary: "List desires" } }, async () =>
    listDesires(db),
  );

  function addRecordRoutes<Input>(
    noun: string,
    kind: RecordKind<Input>,
    body: z.ZodObject & z.ZodType<Input>,
  ) {
    const url = `/editor/${kind.table}`;
    api.get(
      `${url}/:id`,
      { schema: { tags, summary: `Read a ${noun}`, params: idParams } },
      async ({ params }) => existing(await kind.find(db, params.id)),
    );
    api.post(url, { schema: { tags, summary: `Add a ${noun}`, body } }, async (request, reply) =>
      reply.code(201).send(await createRecord(context, kind, request.body as Input)),
    );
    api.put(
      `${url}/:id`,
      {
        schema: {
          tags,
          summary: `Save a ${noun} over the version that was read`,
          params: idParams,
          body: body.extend({ version: z.int() }),
        },
      },
      (request) =>
        updateRecord(context, kind, request.params.id, request.body as Input & Versioned),
    );
  }
  addRecordRoutes("venue", VENUES, venueBody);
  addRecordRoutes("room", ROOMS, roomBody);
  addRecordRoutes("desire", DESIRES, desireBody);
};
