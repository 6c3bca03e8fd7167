import { z } from "zod";
import { addFavourite, listFavourites, removeFavourite } from "../../services/member/favourites";
import type { Routes } from "../api";
import * as answers from "./answers";
import { changeHeaders, changeOf, clientId, roomId, stamped } from "./inputs";

const tags = ["Favourites"];
const write = { tags, headers: changeHeaders, response: { 200: answers.favouriteWinner } };

export const favouriteRoutes: Routes = (api, context) => {
  api.get(
    "/me/favourites",
    {
      schema: {
        tags,
        summary: "List favourites, newest first",
        response: { 200: z.array(answers.favourite) },
      },
    },
    ({ session }) => listFavourites(context, session.account.id),
  );

  api.post(
    "/me/favourites",
    {
      schema: {
        ...write,
        summary: "Add a favourite",
        body: stamped.extend({ id: clientId, roomId }),
      },
    },
    (request) => addFavourite(context, changeOf(context, request, request.body), request.body),
  );

  api.delete(
    "/me/favourites/:roomId",
    {
      schema: {
        ...write,
        summary: "Remove a favourite",
        params: z.object({ roomId }),
        querystring: stamped,
      },
    },
    (request) =>
      removeFavourite(context, changeOf(context, request, request.query), request.params.roomId),
  );
};
