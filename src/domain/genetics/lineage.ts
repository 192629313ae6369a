import { indexById } from "../collections";
import type { Strain } from "../strain";

/** Includes the strain itself. */
const TREE_GENERATIONS = 4;

export interface FamilyNode {
  strain: Strain;
  role: "This strain" | "Mother" | "Father";
  parents: FamilyNode[];
}

/** Returns the shortest chain of parents that leads from `strain` back to itself, if there is one. */
export function findCycle(strain: Strain, ancestors: Strain[]): Strain[] | null {
  const unvisited = indexById(ancestors);
  const chains = [{ last: strain, strains: [strain] }];
  // Breadth-first: the loop also visits the chains that it appends.
  for (const { last, strains } of chains) {
    for (const parentId of [last.motherId, last.fatherId]) {
      if (parentId === strain.id) return [...strains, strain];
      const parent = unvisited.get(parentId);
      unvisited.delete(parentId);
      if (parent) chains.push({ last: parent, strains: [...strains, parent] });
    }
  }
  return null;
}

export function buildFamilyTree(root: Strain, ancestors: Strain[]): FamilyNode {
  const ancestorsById = indexById(ancestors);

  function buildNode(
    strain: Strain,
    role: FamilyNode["role"],
    generation: number
  ): FamilyNode {
    const parents: FamilyNode[] = [];
    const mother = ancestorsById.get(strain.motherId);
    const father = ancestorsById.get(strain.fatherId);
    if (generation < TREE_GENERATIONS) {
      if (mother) parents.push(buildNode(mother, "Mother", generation + 1));
      if (father) parents.push(buildNode(father, "Father", generation + 1));
    }
    return { strain, role, parents };
  }

  return buildNode(root, "This strain", 1);
}
