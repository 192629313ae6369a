import type { Size } from "@/components/useLayoutSize";
import { sumBy } from "@/domain/collections";
import type { FamilyNode } from "@/domain/genetics/lineage";
import type { Point } from "@/domain/insights/series";

export const NODE_HEIGHT = 46;
export const NODE_PADDING = 9;
const ROW_GAP = 8;
const COLUMN_GAP = 18;
const MIN_LABEL_LENGTH = 8;
const MAX_LABEL_LENGTH = 22;
/** SVG text cannot be measured before layout; this is Inter's mean advance at 12 points. */
const CHARACTER_WIDTH = 7.2;

export interface PositionedNode extends Point {
  node: FamilyNode;
  label: string;
  width: number;
  /** The top-left corner of each parent. */
  parents: Point[];
}

function truncateName(name: string): string {
  const characters = [...name];
  return characters.length > MAX_LABEL_LENGTH
    ? `${characters.slice(0, MAX_LABEL_LENGTH - 1).join("")}…`
    : name;
}

function listColumnWidths(column: FamilyNode[]): number[] {
  if (column.length === 0) return [];
  const nameLength = Math.max(
    MIN_LABEL_LENGTH,
    ...column.map(({ strain }) => truncateName(strain.name).length)
  );
  return [
    nameLength * CHARACTER_WIDTH + 2 * NODE_PADDING,
    ...listColumnWidths(column.flatMap(({ parents }) => parents))
  ];
}

/** One column per generation. Each leaf takes a row, and a child is centred on its parents. */
export function layOutFamilyTree(root: FamilyNode): Size & { nodes: PositionedNode[] } {
  const columnWidths = listColumnWidths([root]);
  const nodes: PositionedNode[] = [];
  let leafCount = 0;

  function positionNode(node: FamilyNode, columnIndex: number, x: number): Point {
    const width = columnWidths[columnIndex] ?? 0;
    const parents = node.parents.map((parent) =>
      positionNode(parent, columnIndex + 1, x + width + COLUMN_GAP)
    );
    const y =
      parents.length > 0
        ? sumBy(parents, (parent) => parent.y) / parents.length
        : 1 + leafCount++ * (NODE_HEIGHT + ROW_GAP);
    nodes.push({ node, label: truncateName(node.strain.name), x, y, width, parents });
    return { x, y };
  }

  // The 1-point margin keeps the outer strokes from being clipped.
  positionNode(root, 0, 1);
  return {
    nodes,
    width: Math.max(...nodes.map(({ x, width }) => x + width)) + 1,
    height: Math.max(...nodes.map(({ y }) => y)) + NODE_HEIGHT + 1
  };
}
