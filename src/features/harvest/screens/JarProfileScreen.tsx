import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { RadarChart } from "@/components/charts/RadarChart";
import { toOptions } from "@/components/controls/options";
import { PillBar } from "@/components/controls/PillBar";
import { FormScreen } from "@/components/forms/FormScreen";
import { USER_EDIT, useSchemaForm } from "@/components/forms/useSchemaForm";
import { Stack } from "@/components/layout/Stack";
import { useIsCompactWindow } from "@/components/useIsCompactWindow";
import { MAX_RATING, PROFILE_AXES, PROFILE_KINDS } from "@/domain/harvest/profile";
import { profileSchema } from "@/domain/validation/harvest";
import type { RouteProps } from "@/routes";

import { RatingRow } from "../components/RatingRow";
import { useSaveJarProfileMutation } from "../queries";

export function JarProfileScreen({
  navigation,
  route
}: RouteProps<"JarProfile">): ReactNode {
  const { jar, kind } = route.params;
  const isCompact = useIsCompactWindow();
  const [saveProfile] = useSaveJarProfileMutation();
  const form = useSchemaForm(profileSchema, { aroma: jar.aroma, effect: jar.effect });
  const ratings = useWatch({ control: form.control, name: kind });

  return (
    <FormScreen
      overline="Profile"
      title={jar.label}
      form={form}
      onSave={(profile) => saveProfile({ ...profile, id: jar.id })}
      toolbar={
        <>
          <PillBar
            label="Profile"
            options={toOptions(PROFILE_KINDS)}
            value={kind}
            onChange={(value) => navigation.setParams({ kind: value })}
          />
          <RadarChart
            axes={PROFILE_AXES[kind]}
            max={MAX_RATING}
            height={isCompact ? 130 : 200}
            series={{ name: PROFILE_KINDS[kind], values: ratings }}
          />
        </>
      }
    >
      <Stack gap={0}>
        {PROFILE_AXES[kind].map((axis) => (
          <RatingRow
            key={axis}
            axis={axis}
            ratings={ratings}
            onChange={(value) => form.setValue(kind, value, USER_EDIT)}
          />
        ))}
      </Stack>
    </FormScreen>
  );
}
