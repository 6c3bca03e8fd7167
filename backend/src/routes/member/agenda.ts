import { noteProblem } from "@lhf/domain/agenda";
import { AGENDA_STATES } from "@lhf/domain/member";
import { z } from "zod";
import { deleteAgendaEntry, listAgenda, saveAgendaEntry } from "../../services/member/agenda";
import type { Routes } from "../api";
import * as answers from "./answers";
import { changeHeaders, changeOf, clientId, roomId, stamped, typedText, visitTime } from "./inputs";

const tags = ["Agenda"];
const write = { tags, headers: changeHeaders, response: { 200: answers.agendaWinner } };
const params = z.object({ id: clientId });

const entry = stamped.extend({
  roomId,
  plannedAt: visitTime,
  note: typedText(noteProblem).optional(),
  state: z.enum(AGENDA_STATES).optional(),
});

const keepsTime = z
  .boolean()
  .optional()
  .describe("This edit did not touch `plannedAt`, so a past one is not refused.");

export const agendaRoutes: Routes = (api, context) => {
  api.get(
    "/me/agenda",
    {
      schema: {
        tags,
        summary: "List entries by planned time",
        response: { 200: z.array(answers.agendaEntry) },
      },
    },
    ({ session }) => listAgenda(context, session.account.id),
  );

  api.post(
    "/me/agenda",
    { schema: { ...write, summary: "Plan a visit", body: entry.extend({ id: clientId }) } },
    (request) => {
      const { body } = request;
      return saveAgendaEntry(context, changeOf(context, request, body), "create", body.id, body);
    },
  );

  api.patch(
    "/me/agenda/:id",
    {
      schema: {
        ...write,
        summary: "Edit, cancel or mark visited",
        params,
        body: entry.partial().extend({ keepsTime }),
      },
    },
    (request) => {
      const { body, params } = request;
      return saveAgendaEntry(context, changeOf(context, request, body), "edit", params.id, body);
    },
  );

  api.delete(
    "/me/agenda/:id",
    { schema: { ...write, summary: "Delete an entry", params, querystring: stamped } },
    (request) =>
      deleteAgendaEntry(context, changeOf(context, request, request.query), request.params.id),
  );
};
