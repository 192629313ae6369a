import { groupBy, sumBy } from "../collections";

export const PROFILE_KINDS = { aroma: "Aroma", effect: "Effect" };
export type ProfileKind = keyof typeof PROFILE_KINDS;

export const PROFILE_AXES: Record<ProfileKind, string[]> = {
  aroma: ["citrus", "fruity", "sweet", "floral", "pine", "earthy", "spicy", "fuel"],
  effect: ["relaxed", "sleepy", "euphoric", "energetic", "focused", "creative"]
};

export const MAX_RATING = 10;

/** By axis. An unrated axis is absent, which differs from a rating of 0. */
export type Ratings = Record<string, number>;

export type JarProfile = Record<ProfileKind, Ratings>;

export function hasRatings({ aroma, effect }: JarProfile): boolean {
  return Object.keys({ ...aroma, ...effect }).length > 0;
}

/** Averages each axis over the profiles that rate it. */
export function averageProfiles(profiles: JarProfile[]): JarProfile {
  function averageRatings(kind: ProfileKind): Ratings {
    const ratingsByAxis = groupBy(
      profiles.flatMap((profile) => Object.entries(profile[kind])),
      ([axis]) => axis
    );
    return Object.fromEntries(
      [...ratingsByAxis].map(([axis, ratings]) => [
        axis,
        sumBy(ratings, ([, rating]) => rating) / ratings.length
      ])
    );
  }
  return { aroma: averageRatings("aroma"), effect: averageRatings("effect") };
}
