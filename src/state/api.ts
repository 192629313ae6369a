import { createApi, fakeBaseQuery } from "@reduxjs/toolkit/query/react";

export const ALL_TAGS = [
  "Project",
  "Equipment",
  "Plant",
  "Entry",
  "Strain",
  "Problem",
  "Photo",
  "Lab",
  "Mix",
  "Task",
  "Soil",
  "Stash",
  "Pollination",
  "Jar",
  "Settings",
  "Sensor",
  "Device"
] as const;
export type Tag = (typeof ALL_TAGS)[number];

/** `userMessage` is null for errors whose own message must not be displayed. */
export interface EndpointError {
  userMessage: string | null;
}

/** Each feature injects its endpoints from its queries.ts. */
export const api = createApi({
  baseQuery: fakeBaseQuery<EndpointError>(),
  tagTypes: ALL_TAGS,
  endpoints: () => ({})
});
