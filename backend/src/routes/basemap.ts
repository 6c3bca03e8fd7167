import { loadBasemap } from "../services/basemap";
import type { Routes } from "./api";
import { createAnswerCache } from "./catalogue/answerCache";

export const basemapRoutes: Routes = async (api, { config }) => {
  const basemap = await loadBasemap(config.basemapFile);
  const sendCached = createAnswerCache({ revision: 0 });
  const schema = {
    tags: ["Catalogue"],
    summary: "The web map's place names, avenues and outlines",
  };
  api.get("/basemap", { schema }, (_request, reply) => sendCached(reply, "basemap", () => basemap));
};
