import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { G, Path, Rect, Svg } from "react-native-svg";

import { ChartLabel } from "@/components/charts/ChartLabel";
import type { FamilyNode } from "@/domain/genetics/lineage";
import { useStackNavigation } from "@/routes";
import { usePalette } from "@/theme/styles";
import { RADIUS } from "@/theme/tokens";

import {
  layOutFamilyTree,
  NODE_HEIGHT,
  NODE_PADDING,
  type PositionedNode
} from "../familyTreeLayout";

function createBranchPath({ x, y, width, parents }: PositionedNode): string {
  const startX = x + width;
  const startY = y + NODE_HEIGHT / 2;
  return parents
    .map((parent) => {
      const middleX = (startX + parent.x) / 2;
      const endY = parent.y + NODE_HEIGHT / 2;
      return `M${startX} ${startY}C${middleX} ${startY} ${middleX} ${endY} ${parent.x} ${endY}`;
    })
    .join("");
}

export function FamilyTree({ root }: { root: FamilyNode }): ReactNode {
  const navigation = useStackNavigation();
  const palette = usePalette();
  const { nodes, width, height } = layOutFamilyTree(root);

  return (
    <ScrollView horizontal>
      <View style={{ width, height }}>
        <Svg aria-hidden width={width} height={height}>
          <Path
            d={nodes.map(createBranchPath).join("")}
            fill="none"
            stroke={palette.inputOutline}
          />
          {nodes.map(({ node, label, x, y, width: nodeWidth }, index) => (
            <G key={index} transform={`translate(${x} ${y})`}>
              <Rect
                width={nodeWidth}
                height={NODE_HEIGHT}
                rx={RADIUS}
                fill={node === root ? palette.accentContainer : palette.card}
                stroke={node === root ? palette.accent : palette.inputOutline}
              />
              <ChartLabel isStrong x={NODE_PADDING} y={20}>
                {label}
              </ChartLabel>
              <ChartLabel x={NODE_PADDING} y={36}>
                {node.role}
              </ChartLabel>
            </G>
          ))}
        </Svg>
        {/* SVG shapes are not accessible, so each ancestor gets a pressable overlay. */}
        {nodes
          .filter(({ node }) => node !== root)
          .map(({ node, x, y, width: nodeWidth }, index) => (
            <TouchableRipple
              key={index}
              borderless
              role="button"
              aria-label={`${node.role}: ${node.strain.name}`}
              onPress={() => navigation.push("Strain", { strainId: node.strain.id })}
              style={{
                position: "absolute",
                left: x,
                top: y,
                width: nodeWidth,
                height: NODE_HEIGHT,
                borderRadius: RADIUS
              }}
            >
              <View />
            </TouchableRipple>
          ))}
      </View>
    </ScrollView>
  );
}
