import { useForm } from "react-hook-form";

import type { SchemaForm } from "@/components/forms/useSchemaForm";
import { addCalendarDays, type DateRange } from "@/domain/calendar";
import { DEFAULT_CARD_TOGGLES, type CardToggles } from "@/domain/export/card";
import type { CardPeriod } from "@/domain/export/ranges";
import type { StackParams } from "@/routes";
import { useToday } from "@/state/hooks";
import { usePalette } from "@/theme/styles";

export const CARD_SHAPES = { square: "Square", portrait: "Portrait" };
export const CARD_THEMES = { light: "Light", dark: "Dark" };

export interface CardAppearance {
  shape: keyof typeof CARD_SHAPES;
  theme: keyof typeof CARD_THEMES;
}

export interface StudioValues extends DateRange, CardAppearance {
  projectId: string;
  plantId: string | null;
  entryId: string | null;
  period: CardPeriod;
  photoId: string | null;
  toggles: CardToggles;
}

export function getCardHeight(width: number, { shape }: CardAppearance): number {
  return shape === "square" ? width : width * 1.25;
}

export function useStudioForm({
  projectId,
  plantId,
  entryId,
  hasEnded
}: StackParams["Studio"] & { projectId: string }): SchemaForm<StudioValues> {
  const today = useToday();
  const { isDark } = usePalette();
  const rangePeriod = hasEnded ? "whole" : "sevenDays";
  return useForm<StudioValues, unknown>({
    defaultValues: {
      projectId,
      plantId: plantId ?? null,
      entryId: entryId ?? null,
      period: entryId ? "entry" : rangePeriod,
      from: addCalendarDays(today, -13),
      to: today,
      photoId: null,
      toggles: DEFAULT_CARD_TOGGLES,
      shape: "portrait",
      theme: isDark ? "dark" : "light"
    }
  });
}
