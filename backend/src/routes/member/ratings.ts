import { commentProblem, STARS } from "@lhf/domain/rating";
import { z } from "zod";
import { deleteRating, listRatings, rateRoom } from "../../services/member/ratings";
import type { Routes } from "../api";
import * as answers from "./answers";
import { changeHeaders, changeOf, clientId, roomId, stamped, typedText } from "./inputs";

const tags = ["Ratings"];
const write = {
  tags,
  headers: changeHeaders,
  params: z.object({ roomId }),
  response: { 200: answers.ratingWinner },
};

const comment = typedText(commentProblem)
  .nullish()
  .transform((text) => (text?.trim() ? text : null))
  .describe("Only its author can read it.");

export const ratingRoutes: Routes = (api, context) => {
  api.get(
    "/me/ratings",
    {
      schema: {
        tags,
        summary: "List own ratings, latest first",
        response: { 200: z.array(answers.rating) },
      },
    },
    ({ session }) => listRatings(context, session.account.id),
  );

  api.put(
    "/rooms/:roomId/rating",
    {
      schema: {
        ...write,
        summary: "Rate a room, or edit the rating; 403 without a visited or past agenda entry",
        body: stamped.extend({ id: clientId, stars: z.literal(STARS), comment }),
      },
    },
    (request) => {
      const { body, params } = request;
      return rateRoom(context, changeOf(context, request, body), { ...body, ...params });
    },
  );

  api.delete(
    "/rooms/:roomId/rating",
    { schema: { ...write, summary: "Delete own rating", querystring: stamped } },
    (request) =>
      deleteRating(context, changeOf(context, request, request.query), request.params.roomId),
  );
};
