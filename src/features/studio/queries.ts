import { loadCardData } from "@/services/export/cardData";
import { api } from "@/state/api";
import { defineRead } from "@/state/endpoints";

export const { useGetCardDataQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getCardData: build.query(
      defineRead(
        [
          "Project",
          "Plant",
          "Strain",
          "Entry",
          "Equipment",
          "Photo",
          "Problem",
          "Sensor"
        ],
        loadCardData
      )
    )
  })
});
