import type { Instant } from "./calendar";

export const PROBLEM_CATEGORIES = {
  pest: "Pest",
  deficiency: "Deficiency",
  disease: "Disease",
  other: "Other"
};

/** 5 is the most severe. */
export const SEVERITIES = [1, 2, 3, 4, 5];

export interface Problem {
  id: string;
  projectId: string;
  plantIds: string[];
  category: keyof typeof PROBLEM_CATEGORIES;
  title: string;
  severity: number;
  openedAt: Instant;
  resolvedAt: Instant | null;
  note: string;
  photoIds: string[];
}

export interface ProblemSummary extends Problem {
  plantNames: string[];
}

export function createProblem(id: string, projectId: string, now: Date): Problem {
  return {
    id,
    projectId,
    plantIds: [],
    category: "pest",
    title: "",
    severity: 2,
    openedAt: now.toISOString(),
    resolvedAt: null,
    note: "",
    photoIds: []
  };
}
