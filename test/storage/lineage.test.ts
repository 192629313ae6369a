import * as fc from "fast-check";

import { buildFamilyTree } from "@/domain/genetics/lineage";
import { createStrain } from "@/domain/strain";

import { assertProperty } from "../support/property";
import { openTestServices } from "../support/testDevice";

async function openLibrary() {
  const { storage } = await openTestServices();
  return {
    storage,
    saveStrain: (id, motherId = null, fatherId = null) =>
      storage.write(({ strains }) =>
        strains.save({ ...createStrain(id, id), motherId, fatherId })
      )
  };
}

/** An independent check: a graph is acyclic if removing its roots repeatedly empties it. */
function isAcyclic(strains) {
  const ids = strains.map(({ id }) => id);
  const children = strains.filter(
    ({ motherId, fatherId }) => ids.includes(motherId) || ids.includes(fatherId)
  );
  return (
    strains.length === 0 || (children.length < strains.length && isAcyclic(children))
  );
}

test("a cycle deeper than the drawn tree is rejected, naming its chain", async () => {
  const { saveStrain } = await openLibrary();
  for (const [id, motherId] of ["A", "BA", "CB", "DC", "ED", "FE"])
    await saveStrain(id, motherId);
  await expect(saveStrain("A", null, "F")).rejects.toThrow("A → F → E → D → C → B → A");
});

test("an edit is stored exactly when it leaves the library acyclic", async () => {
  const ids = [..."ABCDEF"];
  const parentId = fc.option(fc.constantFrom(...ids), { freq: 2 });
  await assertProperty(
    fc.asyncProperty(
      fc.array(
        fc.record({
          id: fc.constantFrom(...ids),
          motherId: parentId,
          fatherId: parentId
        }),
        { minLength: 12 }
      ),
      async (edits) => {
        const { storage, saveStrain } = await openLibrary();
        for (const id of ids) await saveStrain(id);
        for (const edit of edits) {
          const others = (await storage.read(({ strains }) => strains.list())).filter(
            ({ id }) => id !== edit.id
          );
          const [{ status }] = await Promise.allSettled([
            saveStrain(edit.id, edit.motherId, edit.fatherId)
          ]);
          expect(status === "fulfilled").toBe(isAcyclic([...others, edit]));
        }
      }
    ),
    25
  );
});

test("any line of selfings and backcrosses is accepted", async () => {
  await assertProperty(
    fc.asyncProperty(
      fc.array(fc.nat(), { minLength: 10, maxLength: 50 }),
      async (fatherSeeds) => {
        const { storage, saveStrain } = await openLibrary();
        await saveStrain("0");
        for (const [index, seed] of fatherSeeds.entries())
          await saveStrain(String(index + 1), String(index), String(seed % (index + 1)));
        expect(await storage.read(({ strains }) => strains.list())).toHaveLength(
          fatherSeeds.length + 1
        );
      }
    ),
    10
  );
});

test("the tree has four generations, including the strain itself", () => {
  const line = ["ED", "DC", "CB", "BA", "A"].map(([id, motherId = null]) => ({
    ...createStrain(id, id),
    motherId
  }));
  expect(buildFamilyTree(line[0], line).parents[0].parents[0].parents[0]).toMatchObject({
    strain: { id: "B" },
    parents: []
  });
});
