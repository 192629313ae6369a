import { UserFacingError } from "@/domain/errors";
import { createStrain } from "@/domain/strain";
import { nameSchema } from "@/domain/validation/fields";
import { api } from "@/state/api";
import { defineRead, defineWrite } from "@/state/endpoints";

export const { useListStrainsQuery, useCreateStrainByNameMutation } = api.injectEndpoints(
  {
    endpoints: (build) => ({
      listStrains: build.query(defineRead(["Strain"], ({ strains }) => strains.list())),
      createStrainByName: build.mutation(
        defineWrite(["Strain"], async ({ strains }, name: string, { random }) => {
          const { error } = nameSchema.safeParse(name);
          if (error) throw new UserFacingError(error.issues[0]?.message);
          const strain = createStrain(random.createId(), name);
          await strains.save(strain);
          return strain;
        })
      )
    })
  }
);
